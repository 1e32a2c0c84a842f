import { createRef } from 'react';
import { Image, Platform } from 'react-native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { captureRef } from 'react-native-view-shot';
import { captureView } from '../../../services/recording/captureView';
import { RecorderCamera } from '../../../services/recording/RecorderCamera';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const PHOTO = { uri: 'file:///cache/photo.jpg' };

function renderCamera(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  jest.spyOn(CameraView.prototype, 'takePictureAsync').mockResolvedValue(PHOTO);
  const ref = createRef();
  render(<RecorderCamera ref={ref} facing="back" />);
  return ref;
}

afterEach(() => jest.restoreAllMocks());

test('the bare path of a captured view becomes a file URI', async () => {
  captureRef.mockResolvedValue('/tmp/view.png');
  expect(await captureView({})).toBe('file:///tmp/view.png');
});

test('on iOS freezeFrame covers the camera with a photo', async () => {
  const ref = renderCamera('ios');
  let freezing;
  await act(async () => void (freezing = ref.current.freezeFrame()));
  fireEvent(screen.UNSAFE_getByType(Image), 'loadEnd');
  await freezing;
  expect(screen.UNSAFE_getByType(Image).props.source).toEqual(PHOTO);
});

test('on Android freezeFrame takes no photo', async () => {
  await renderCamera('android').current.freezeFrame();
  expect(CameraView.prototype.takePictureAsync).not.toHaveBeenCalled();
});
