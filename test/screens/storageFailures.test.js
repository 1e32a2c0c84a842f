import { fireEvent, screen } from 'expo-router/testing-library';
import { createFakeServices } from '../fakes/services';
import { buildPoi, buildWorkspace } from '../support/builders';
import { renderApp } from '../support/renderApp';

test('a failed load offers Retry, which starts the app', async () => {
  const services = createFakeServices();
  jest.spyOn(services.keyValueStorage, 'getItem').mockRejectedValueOnce(new Error('I/O error'));
  await renderApp({ services });
  fireEvent.press(await screen.findByText('Retry'));
  expect(await screen.findByText('Create workspace')).toBeOnTheScreen();
});

test('a failed save is shown', async () => {
  const { files } = await renderApp({ workspace: buildWorkspace({ pois: [buildPoi()] }) });
  jest.spyOn(files, 'writeFile').mockRejectedValue(new Error('Disk full'));
  fireEvent.press(await screen.findByLabelText('Star Filler 2'));
  expect(await screen.findByText(/Your latest changes are not saved/)).toBeOnTheScreen();
});
