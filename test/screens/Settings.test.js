import { fireEvent, screen } from 'expo-router/testing-library';
import { setRole } from '../../store/role';
import { buildWorkspace } from '../support/builders';
import { renderApp } from '../support/renderApp';

const openSettings = (options) =>
  renderApp({ url: '/settings', workspace: buildWorkspace(), ...options });

async function savePollInterval(text) {
  await openSettings();
  fireEvent.press(await screen.findByText('Default poll interval'));
  fireEvent.changeText(screen.getByLabelText('Seconds between reads'), text);
  fireEvent.press(screen.getByLabelText('Save'));
}

test('the floor role sees no configuration rows', async () => {
  await openSettings({ actions: [setRole('floor')] });
  expect(await screen.findByText('Role')).toBeOnTheScreen();
  expect(screen.queryByText('Configuration')).toBeNull();
});

test('there is no demo switch when no demo was handed in', async () => {
  await openSettings();
  expect(await screen.findByText('Role')).toBeOnTheScreen();
  expect(screen.queryByText('Demo mode')).toBeNull();
});

test('a saved poll interval shows in its row', async () => {
  await savePollInterval(' 10 ');
  expect(await screen.findByText('Every 10 seconds')).toBeOnTheScreen();
});

test('a poll interval out of range is refused beside its field', async () => {
  await savePollInterval('301');
  expect(await screen.findByText('Enter a whole number from 1 to 300')).toBeOnTheScreen();
});

test('a failed export is shown', async () => {
  const { shareFile } = await openSettings();
  shareFile.mockRejectedValue(new Error('No activity found'));
  fireEvent.press(await screen.findByText('Export'));
  fireEvent.press(screen.getByLabelText('Export'));
  expect(await screen.findByText(/could not be shared/)).toBeOnTheScreen();
});

test('the floor role cannot create, rename or delete a workspace', async () => {
  await openSettings({ url: '/workspaces', actions: [setRole('floor')] });
  expect(await screen.findByText('Line A')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/Create|Rename|Delete/)).toBeNull();
});
