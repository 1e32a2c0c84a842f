// The system share sheet for one file.
import { shareAsync } from 'expo-sharing';
import { files } from './files';

/** Shares the file at `path` in app storage; the receiver sees the last segment as its name. */
export async function shareFile(path, mimeType) {
  await shareAsync(await files.getUri(path), { mimeType });
}
