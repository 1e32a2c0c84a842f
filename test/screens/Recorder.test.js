import { router } from 'expo-router';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { createFakeRecordingServices } from '../fakes/recording';
import { buildPoi, buildWorkspace } from '../support/builders';
import { listCapturePaths } from '../support/captures';
import { pressControl } from '../support/pressControl';
import { renderApp } from '../support/renderApp';
import { advanceTime } from '../support/userActions';

const poi = buildPoi();
const otherPoi = buildPoi({ name: 'Capper', codeValue: 'CAPPER' });
let services;

const advanceSeconds = (seconds) => advanceTime(seconds * 1000);
const listVideoPaths = () =>
  listCapturePaths(services.files).filter((path) => path.endsWith('.mp4'));

async function startRecording() {
  await pressControl('Start');
  await screen.findByRole('button', { name: 'Stop' });
}

async function drawStroke() {
  const events = [
    { x: 10, y: 10 },
    { x: 50, y: 60 },
  ];
  await act(async () => fireGestureHandler(getByGestureTestId('pen'), events));
}

beforeEach(async () => {
  services = createFakeRecordingServices();
  await renderApp({ services, workspace: buildWorkspace({ pois: [poi, otherPoi] }) });
  await pressControl(/^Filler 2, /);
  await pressControl('Record');
});

test('closing the recorder keeps the selected tab of POI Detail', async () => {
  await pressControl('Info', 'tab');
  await pressControl('Close recorder');
  expect(screen.getByRole('tab', { name: 'Info' })).toBeSelected();
});

test('the timer shows the elapsed time', async () => {
  await startRecording();
  await advanceSeconds(65);
  expect(screen.getByRole('timer')).toHaveTextContent('1:05');
});

test('a banner warns at 14 minutes', async () => {
  await startRecording();
  await advanceSeconds(14 * 60);
  expect(screen.getByText(/Recording stops at 15:00/)).toBeOnTheScreen();
});

test('the microphone switch is locked on while sound is recorded', async () => {
  await startRecording();
  await pressControl('Microphone', 'switch');
  expect(screen.getByRole('switch', { name: 'Microphone' })).toBeChecked();
});

test('a recording is refused with a message when space is low', async () => {
  services.files.getFreeBytes = async () => 1000;
  await pressControl('Start');
  expect(await screen.findByText(/less than 200 MB is free/)).toBeOnTheScreen();
});

test('the preview says why a recording stopped by itself', async () => {
  await startRecording();
  await act(async () => services.appState.setState('background'));
  expect(await screen.findByText('Stopped and saved when you left Sightglass.')).toBeOnTheScreen();
});

test('Discard deletes the recording only after confirmation', async () => {
  await startRecording();
  await pressControl('Stop');
  await pressControl('Discard');
  expect(listVideoPaths()).toHaveLength(1);
  await pressControl('Discard');
  expect(listCapturePaths(services.files)).toEqual([]);
});

describe.each([
  ['Back', () => router.back()],
  ['a covering screen', () => router.push('/connections')],
  ['a link to another POI', () => router.navigate(`/poi/${otherPoi.id}`)],
])('leaving through %s', (name, leaveScreen) => {
  test('stops and saves a recording', async () => {
    await startRecording();
    await act(async () => leaveScreen());
    expect(await screen.findByText('Recording saved')).toBeOnTheScreen();
    expect(listVideoPaths()).toHaveLength(1);
  });

  test('closes the preview and keeps its recording', async () => {
    await startRecording();
    await pressControl('Stop');
    await screen.findByTestId('video-player');
    await act(async () => leaveScreen());
    expect(screen.queryByTestId('video-player', { includeHiddenElements: true })).toBeNull();
    expect(listVideoPaths()).toHaveLength(1);
  });
});

test('a recording that failed to save can be retried from Recordings', async () => {
  jest.spyOn(services.files, 'moveFromUri').mockRejectedValueOnce(new Error('ENOSPC'));
  await startRecording();
  await pressControl('Back');
  await act(async () => router.navigate('/recordings'));
  await pressControl('Retry');
  expect(await screen.findByRole('button', { name: /^Recording, Filler 2/ })).toBeOnTheScreen();
});

test('a denied camera permission is explained', async () => {
  services.capturePermissions.requestCamera.mockResolvedValue(false);
  await pressControl('Camera', 'switch');
  expect(screen.getByText(/Camera permission is denied/)).toBeOnTheScreen();
});

test('the camera switches on during a recording without a permission dialog', async () => {
  await startRecording();
  await pressControl('Camera', 'switch');
  expect(screen.getByLabelText('Camera picture')).toBeOnTheScreen();
  expect(services.capturePermissions.requestCamera).not.toHaveBeenCalled();
});

test.each([
  ['Undo', 1],
  ['Clear', 0],
])('%s leaves %d of two strokes', async (name, expectedCount) => {
  await pressControl('Pen', 'switch');
  await drawStroke();
  await drawStroke();
  await pressControl(name);
  expect(screen.queryAllByTestId('pen-stroke', { includeHiddenElements: true })).toHaveLength(
    expectedCount,
  );
});

test('a snapshot is captured only after its timestamp is laid out', async () => {
  await pressControl('Snapshot');
  await advanceSeconds(1);
  expect(services.captureView).not.toHaveBeenCalled();
  fireEvent(screen.getByText(/^Snapshot taken .*\d\d:\d\d:\d\d GMT/), 'layout');
  await waitFor(() => expect(screen.getByText('Snapshot saved')).toBeOnTheScreen());
});

test('a failed snapshot is reported', async () => {
  services.captureView.mockRejectedValue(new Error('Out of memory'));
  await pressControl('Snapshot');
  fireEvent(screen.getByText(/^Snapshot taken/), 'layout');
  expect(await screen.findByText(/The snapshot could not be saved/)).toBeOnTheScreen();
});
