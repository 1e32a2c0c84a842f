// Shortens an address or link for a list row. Both ends stay, since tags often differ only at the end.
const END_LENGTH = 32;

export function abbreviateText(text) {
  const characters = Array.from(text.replace(/\s+/g, ' '));
  const excessCount = characters.length - 2 * END_LENGTH;
  if (excessCount > 1) characters.splice(END_LENGTH, excessCount, '…');
  return characters.join('');
}
