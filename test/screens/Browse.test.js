import { fireEvent, screen } from 'expo-router/testing-library';
import { setRole } from '../../store/role';
import { buildPoi, buildWorkspace } from '../support/builders';
import { renderApp } from '../support/renderApp';

const workspace = buildWorkspace({
  pois: [
    buildPoi({ name: 'Füller 2', area: 'Bottling', codeValue: 'A' }),
    buildPoi({ name: 'Boiler', area: 'Utilities', codeValue: 'B' }),
  ],
});

test('first launch offers no demo when none was handed in', async () => {
  await renderApp();
  expect(await screen.findByText('Create workspace')).toBeOnTheScreen();
  expect(screen.queryByText('Try demo')).toBeNull();
});

test('search ignores letter case and accents', async () => {
  await renderApp({ workspace });
  fireEvent.changeText(await screen.findByLabelText('Search name, area or code'), 'FULLER');
  expect(await screen.findByText('Füller 2')).toBeOnTheScreen();
  expect(screen.queryByText('Boiler')).toBeNull();
});

test('the floor role has no button to add a POI', async () => {
  await renderApp({ workspace, actions: [setRole('floor')] });
  expect(await screen.findByText('Boiler')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Add POI')).toBeNull();
});
