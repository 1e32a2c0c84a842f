import { randomUUID } from 'node:crypto';
import { screen } from 'expo-router/testing-library';
import { saveGatewayKey } from '../../store/gatewayKeys';
import { setRole } from '../../store/role';
import { buildConnection, buildDataPoint, buildPoi, buildWorkspace } from '../support/builders';
import { fillField, pressButton } from '../support/userActions';
import { renderApp } from '../support/renderApp';

async function openConnection(pois = []) {
  const actions = [saveGatewayKey(buildConnection(), randomUUID())];
  await renderApp({ url: '/connections', workspace: buildWorkspace({ pois }), actions });
  await pressButton(/^Line A PLC/);
  await screen.findByText(/A key is stored/);
}

test('Test shows the status of a listed connection', async () => {
  await renderApp({ url: '/connections', workspace: buildWorkspace() });
  await pressButton('Test');
  expect(await screen.findByText('OK')).toBeOnTheScreen();
});

test('a stored key is not put into its field', async () => {
  await openConnection();
  expect(screen.getByLabelText('Gateway key')).toHaveDisplayValue('');
});

test('changing the host asks for the key again', async () => {
  await openConnection();
  await fillField('Base URL', 'http://localhost:8420/sources/line-a');
  expect(screen.getByText(/not sent to a different host/)).toBeOnTheScreen();
});

test('a test result disappears when the base URL changes', async () => {
  await openConnection();
  await pressButton('Test');
  await screen.findByText(/^Connected/);
  await fillField('Base URL', 'http://127.0.0.1:8420/sources/line-b');
  expect(screen.queryByText(/^Connected/)).toBeNull();
});

test('deleting a connection in use lists its data points', async () => {
  const dataPoints = [buildDataPoint(), buildDataPoint({ label: 'Speed' })];
  await openConnection([buildPoi({ dataPoints })]);
  await pressButton('Delete connection');
  expect(screen.getByText('Units, Speed')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
});

test('an unused connection is deleted after a confirmation', async () => {
  await openConnection();
  await pressButton('Delete connection');
  await pressButton('Delete');
  expect(await screen.findByText('No connections yet')).toBeOnTheScreen();
});

test.each(['/connections', '/connections/editor'])(
  '%s is closed to the floor role',
  async (url) => {
    await renderApp({ url, workspace: buildWorkspace(), actions: [setRole('floor')] });
    expect(await screen.findByText('Configurator role needed')).toBeOnTheScreen();
  },
);
