import '../support/loadTextDecoding';
import { router } from 'expo-router';
import { fireEvent, screen } from 'expo-router/testing-library';
import { redirectSystemPath } from '../../app/+native-intent';
import { setRole } from '../../store/role';
import { createFakeServices } from '../fakes/services';
import { buildId, buildPoi, buildWorkspace } from '../support/builders';
import { renderApp } from '../support/renderApp';
import { buildFileBytes } from '../support/workspaceFile';

const FILE_URI = 'content://com.android.externalstorage.documents/document/primary%3ALine%20A.VDS';
const SHARE_URL = 'sightglass://expo-sharing';

function createServices({ bytes = buildFileBytes(), launchUrl, sharedFileUri }) {
  const services = createFakeServices({
    incoming: {
      getLaunchUrl: () => launchUrl,
      clearLaunchUrl: jest.fn(),
      getSharedFileUri: () => sharedFileUri,
    },
  });
  services.files.contents.set(FILE_URI, bytes);
  return services;
}

function launchWith(launchUrl, { workspace, actions, ...options } = {}) {
  const services = createServices({ launchUrl, ...options });
  return renderApp({ url: redirectSystemPath({ path: launchUrl }), services, workspace, actions });
}

test('a file opened from another app shows its summary', async () => {
  await launchWith(FILE_URI);
  expect(await screen.findByText('1 data point')).toBeOnTheScreen();
});

test('a shared file shows its summary', async () => {
  await launchWith(SHARE_URL, { sharedFileUri: FILE_URI });
  expect(await screen.findByText('1 data point')).toBeOnTheScreen();
});

test('a share without a file says how to import it instead', async () => {
  await launchWith(SHARE_URL);
  expect(await screen.findByText(/Save it to this phone/)).toBeOnTheScreen();
});

test('a launch URL that the router missed still opens Import', async () => {
  await renderApp({ services: createServices({ launchUrl: FILE_URI }) });
  expect(await screen.findByText('1 data point')).toBeOnTheScreen();
});

test('a launch URL that the router opened is not opened again', async () => {
  const navigate = jest.spyOn(router, 'navigate');
  await launchWith(FILE_URI);
  await screen.findByText('1 data point');
  expect(navigate).not.toHaveBeenCalled();
});

test('a poi: link leads to Scan with its whole payload', () => {
  expect(redirectSystemPath({ path: 'poi:abc:PUMP#1' })).toBe('/scan?code=poi%3Aabc%3APUMP%231');
});

test('any other link is left to the router', () => {
  expect(redirectSystemPath({ path: 'sightglass://settings' })).toBe('sightglass://settings');
});

test('the floor role is asked for the PIN before an incoming file is shown', async () => {
  await launchWith(FILE_URI, { actions: [setRole('floor')] });
  expect(await screen.findByLabelText('Enter PIN')).toBeOnTheScreen();
  expect(screen.queryByText('1 data point')).toBeNull();
});

test('a file with another workspace id becomes a new workspace by default', async () => {
  await launchWith(FILE_URI, { workspace: buildWorkspace({ id: buildId() }) });
  expect(await screen.findByRole('radio', { name: 'New workspace' })).toBeChecked();
  expect(screen.queryByLabelText('Merge')).toBeNull();
});

test('Merge is disabled when it would give two POIs the same code', async () => {
  const pois = [buildPoi({ codeValue: 'OLD' }), buildPoi({ name: 'Boiler' })];
  const bytes = buildFileBytes((content) => Object.assign(content.pois[0], { id: pois[0].id }));
  await launchWith(FILE_URI, { bytes, workspace: buildWorkspace({ pois }) });
  expect(await screen.findByText(/Merge is not possible.*“Boiler”/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Merge')).toBeDisabled();
});

test('a failed save is shown, and the import can be tried again', async () => {
  const { files } = await launchWith(FILE_URI);
  jest.spyOn(files, 'writeFile').mockRejectedValue(new Error('No space left'));
  fireEvent.press(await screen.findByRole('button', { name: 'Import' }));
  expect(await screen.findByText(/could not be saved, so nothing was changed/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import' })).toBeEnabled();
});
