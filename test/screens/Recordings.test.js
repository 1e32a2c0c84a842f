import { fireEvent, screen } from 'expo-router/testing-library';
import { updateSettings } from '../../store/settings';
import { CaptureError } from '../../utils/CaptureError';
import { createFakeRecordingServices } from '../fakes/recording';
import { REMOTE_URL } from '../fakes/upload';
import { buildId, buildWorkspace } from '../support/builders';
import { buildCapture, storeCapture } from '../support/captures';
import { pressControl } from '../support/pressControl';
import { renderApp } from '../support/renderApp';

const demo = { workspace: buildWorkspace({ id: buildId(), isDemo: true }) };
let services;

function renderRecordings(actions, url = '/recordings') {
  return renderApp({ url, services, workspace: buildWorkspace(), actions });
}

async function openCapture(capture = buildCapture(), settings = {}) {
  await renderRecordings([storeCapture(capture), updateSettings(settings)]);
  await pressControl(/^Leaking valve, /);
}

beforeEach(() => {
  services = createFakeRecordingServices({ demo });
});

test('the empty list says how to make a recording', async () => {
  await renderRecordings();
  expect(screen.getByText(/tap Record or Snapshot/)).toBeOnTheScreen();
});

test('a capture of a deleted POI is listed with its POI, date, duration and upload state', async () => {
  await renderRecordings([storeCapture(buildCapture())]);
  const name = 'Leaking valve, Filler 2, 8 Jan 2027, 10:15, MP4 · 1:23, On this phone';
  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});

test('a failed upload is retried from the list', async () => {
  await renderRecordings([storeCapture(buildCapture({ uploadState: 'failed' }))]);
  await pressControl('Retry');
  expect(await screen.findByText('Uploaded')).toBeOnTheScreen();
});

test('a link to an unknown capture says that it is not found', async () => {
  await renderRecordings([], '/recording/unknown');
  expect(screen.getByText('Recording not found')).toBeOnTheScreen();
});

test('a missing file is reported in place of the player', async () => {
  services.files.hasFile = async () => false;
  await openCapture();
  expect(await screen.findByText('The file is no longer on this phone.')).toBeOnTheScreen();
});

test('a renamed capture shows its new name in the list', async () => {
  await openCapture();
  await pressControl('Rename');
  fireEvent.changeText(screen.getByLabelText('Name'), ' Valve 3 ');
  await pressControl('Save');
  await pressControl('Back');
  expect(screen.getByRole('button', { name: /^Valve 3, Filler 2/ })).toBeOnTheScreen();
});

test('the link is shared with the note', async () => {
  await openCapture();
  await pressControl('Add a note');
  fireEvent.changeText(screen.getByLabelText('Note'), 'Drips at 4 bar');
  await pressControl('Save');
  await pressControl('Share via link');
  await pressControl('Share link');
  expect(services.shareText).toHaveBeenCalledWith(
    `Leaking valve · Filler 2 · 8 Jan 2027, 10:15\nDrips at 4 bar\n${REMOTE_URL}`,
  );
});

test('a note over the length limit cannot be saved', async () => {
  await openCapture();
  await pressControl('Add a note');
  fireEvent.changeText(screen.getByLabelText('Note'), 'x'.repeat(2001));
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('an upload that waits for Wi-Fi can be sent at once', async () => {
  services.network.setState({ isConnected: true, type: 'CELLULAR' });
  await openCapture(buildCapture(), { isWifiOnly: true });
  await pressControl('Share via link');
  expect(screen.getByText('Waiting for Wi-Fi')).toBeOnTheScreen();
  await pressControl('Send now');
  expect(await screen.findByText(REMOTE_URL)).toBeOnTheScreen();
});

test('the demo says that it shares files only', async () => {
  await openCapture(buildCapture({ isDemo: true }), { isDemoMode: true });
  expect(screen.getByText(/The demo shares files only/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Share via link' })).toBeNull();
});

test('a denied gallery permission is explained', async () => {
  services.saveToGallery.mockRejectedValue(new CaptureError('galleryDenied'));
  await openCapture();
  await pressControl('Save to gallery');
  expect(await screen.findByText(/Allow Sightglass to add photos/)).toBeOnTheScreen();
});

test('deleting a capture returns to the list without it', async () => {
  await openCapture();
  await pressControl('Delete');
  fireEvent.press(screen.getAllByRole('button', { name: 'Delete' }).at(-1));
  expect(await screen.findByText('No recordings yet')).toBeOnTheScreen();
});
