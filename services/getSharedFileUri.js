// The file that another app shared with this one.
import { getSharedPayloads } from 'expo-sharing';

export function getSharedFileUri() {
  const payload = getSharedPayloads().find(
    ({ shareType }) => shareType !== 'text' && shareType !== 'url',
  );
  if (!payload) throw new Error('The latest share holds no file');
  return payload.value;
}
