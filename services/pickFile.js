// The system file picker.
import { getDocumentAsync } from 'expo-document-picker';

/** Resolves with `{ uri, name, size, mimeType }`, or undefined when the user cancels. */
export async function pickFile() {
  // Android reports no reliable type for .vds files, so the picker is not filtered.
  const { assets } = await getDocumentAsync({ type: '*/*', base64: false });
  return assets?.[0];
}
