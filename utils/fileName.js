// Turns users' text into a file name, without extension, that every system accepts.

// A character takes up to 4 bytes, and file systems allow 255 bytes.
const MAX_CHARACTER_COUNT = 60;
const FALLBACK_NAME = 'Sightglass';
const UNSAFE_CHARACTERS = /[^\p{L}\p{M}\p{N}_-]+/gu;

export function toSafeFileName(text) {
  const characters = Array.from(text.replace(UNSAFE_CHARACTERS, ' ').trim());
  return characters.slice(0, MAX_CHARACTER_COUNT).join('').trim() || FALLBACK_NAME;
}
