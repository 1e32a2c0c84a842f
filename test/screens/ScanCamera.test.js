import { act, fireEvent, screen } from 'expo-router/testing-library';
import { renderScan, scanValues } from '../support/renderScan';
import { advanceTime, pressButton } from '../support/userActions';

const queryCamera = () => screen.queryByTestId('scanner-camera', { includeHiddenElements: true });

async function returnToForeground(appState) {
  await act(async () => appState.setState('background'));
  await act(async () => appState.setState('active'));
}

test('the camera stops when another tab opens', async () => {
  await renderScan();
  expect(queryCamera()).not.toBeNull();
  fireEvent.press(screen.getByLabelText('Browse'));
  await advanceTime(0);
  expect(queryCamera()).toBeNull();
});

test('the camera stops in the background', async () => {
  const { appState } = await renderScan();
  await act(async () => appState.setState('background'));
  expect(queryCamera()).toBeNull();
});

test('a code in view does not interrupt typed entry', async () => {
  await renderScan();
  await pressButton('Type code');
  await scanValues('BOILER-1');
  expect(screen).toHavePathname('/scan');
});

test('denied permission is explained and leads to the system settings', async () => {
  const { cameraAccess } = await renderScan({ cameraStatus: 'denied' });
  expect(screen.getByText(/needs the camera to read the code/)).toBeOnTheScreen();
  await pressButton('Open settings');
  expect(cameraAccess.openSettings).toHaveBeenCalled();
});

test('coming back with permission granted starts the camera', async () => {
  const { appState, cameraAccess } = await renderScan({ cameraStatus: 'denied' });
  cameraAccess.status = 'granted';
  await returnToForeground(appState);
  expect(queryCamera()).not.toBeNull();
});

test('coming back with permission still denied does not prompt again', async () => {
  const { appState, cameraAccess } = await renderScan({ cameraStatus: 'denied' });
  await returnToForeground(appState);
  expect(cameraAccess.requestPermission).toHaveBeenCalledTimes(1);
});

test('a camera that failed to start can be retried', async () => {
  await renderScan();
  fireEvent(queryCamera(), 'error');
  expect(screen.getByText('The camera is not available')).toBeOnTheScreen();
  await pressButton('Retry');
  expect(queryCamera()).not.toBeNull();
});

test('the torch button lights the torch', async () => {
  await renderScan();
  await pressButton('Turn torch on');
  expect(queryCamera()).toHaveProp('isTorchOn', true);
});

test('the zoom button steps up to the maximum and no further', async () => {
  await renderScan();
  for (let pressCount = 0; pressCount < 5; pressCount += 1) await pressButton('Zoom in');
  expect(queryCamera()).toHaveProp('zoom', 1);
});

test('spreading two fingers zooms in', async () => {
  await renderScan();
  const { onResponderMove } = screen.getByTestId('viewfinder').props;
  for (const pageX of [100, 220]) {
    const touches = [
      { pageX: 0, pageY: 0 },
      { pageX, pageY: 0 },
    ];
    act(() => onResponderMove({ nativeEvent: { touches } }));
  }
  expect(queryCamera()).toHaveProp('zoom', 0.5);
});
