// Names the stored copy of a document, and tells which viewer shows it.
const FORMATS_BY_EXTENSION = new Map([
  ['pdf', 'pdf'],
  ...['png', 'jpg', 'jpeg', 'gif', 'webp', 'heic'].map((extension) => [extension, 'image']),
  ...['txt', 'md', 'csv', 'log'].map((extension) => [extension, 'text']),
]);

// One native text view becomes slow beyond this size.
const MAX_TEXT_BYTES = 200_000;

function getExtension(fileName) {
  return /\.([a-z\d]{1,8})$/i.exec(fileName)?.[1].toLowerCase();
}

/** Only the extension of the user's file name reaches the path. */
export function buildDocumentPath(id, { name, mimeType }) {
  // Some Android providers report a name without its extension.
  const extension = mimeType === 'application/pdf' ? 'pdf' : getExtension(name);
  return `documents/${id}.${extension ?? 'bin'}`;
}

/** Returns 'pdf', 'image' or 'text', or undefined for a file that needs another app. */
export function getDocumentFormat(path, sizeBytes) {
  const format = FORMATS_BY_EXTENSION.get(getExtension(path));
  return format === 'text' && sizeBytes > MAX_TEXT_BYTES ? undefined : format;
}
