// Adds a video or a picture to the phone's gallery.
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { CaptureError } from '../../utils/CaptureError';
import { files } from '../files';

/** Copies the file at `path` in app storage. The app never reads the gallery. */
export async function saveToGallery(path) {
  const isWriteOnly = true;
  const { granted } = await requestPermissionsAsync(isWriteOnly);
  if (!granted) throw new CaptureError('galleryDenied');
  await Asset.create(await files.getUri(path));
}
