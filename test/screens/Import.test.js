import { fireEvent, screen } from 'expo-router/testing-library';
import { setRole } from '../../store/role';
import { getIncomingRoute } from '../../utils/incomingUrl';
import { createFakeServices } from '../fakes/services';
import { buildId, buildPoi, buildWorkspace } from '../support/builders';
import { renderApp } from '../support/renderApp';
import { buildFileBytes } from '../support/workspaceFile';

const FILE_URI = 'content://com.android.externalstorage.documents/document/primary%3ALine%20A.VDS';
const SHARE_URL = 'sightglass://expo-sharing';

function launchWith(launchUrl, { bytes = buildFileBytes(), ...options } = {}) {
  const services = createFakeServices({ getSharedFileUri: () => FILE_URI });
  services.files.contents.set(FILE_URI, bytes);
  return renderApp({ url: getIncomingRoute(launchUrl), services, ...options });
}

test.each([
  ['opened', FILE_URI],
  ['shared', SHARE_URL],
])('a file %s from another app shows its summary', async (_, launchUrl) => {
  await launchWith(launchUrl);
  expect(await screen.findByText('1 data point')).toBeOnTheScreen();
});

test('an invalid file from another app names its first bad field', async () => {
  await launchWith(FILE_URI, { bytes: buildFileBytes(({ pois }) => delete pois[0].name) });
  expect(await screen.findByText('pois[0].name')).toBeOnTheScreen();
});

test('an unreadable file says how to import it instead', async () => {
  await launchWith('content://mail/expired');
  expect(await screen.findByText(/Save it to this phone/)).toBeOnTheScreen();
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
