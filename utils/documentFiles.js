// Names the stored copy of a document, and tells which viewer shows it.
const FORMATS_BY_EXTENSION = new Map([
  ['pdf', 'pdf'],
  ...['png', 'jpg', 'jpeg', 'gif', 'webp', 'heic'].map((extension) => [extension, 'image']),
  ...['txt', 'md', 'csv', 'log'].map((extension) => [extension, 'text']),
]);

const EXTENSION = /\.([a-z\d]{1,8})$/i;
const MAX_STEM_LENGTH = 40;
// One native text view becomes slow beyond this size.
const MAX_TEXT_BYTES = 200_000;

function getExtension(fileName) {
  return EXTENSION.exec(fileName)?.[1].toLowerCase();
}

/**
 * The path starts with the file's name, which another app shows when the document is shared. It is
 * reduced to ASCII letters and digits, because Android's PDF view does not decode a URI.
 */
export function buildDocumentPath(id, { name, mimeType }) {
  // Some Android providers report a name without its extension.
  const extension = mimeType === 'application/pdf' ? 'pdf' : getExtension(name);
  const words =
    name
      .replace(EXTENSION, '')
      .slice(0, MAX_STEM_LENGTH)
      .match(/[a-z\d]+/gi) ?? [];
  return `documents/${[...words, id].join('-')}.${extension ?? 'bin'}`;
}

/** Returns 'pdf', 'image' or 'text', or undefined for a file that needs another app. */
export function getDocumentFormat(path, sizeBytes) {
  const format = FORMATS_BY_EXTENSION.get(getExtension(path));
  return format === 'text' && sizeBytes > MAX_TEXT_BYTES ? undefined : format;
}
