// The text inside a label's QR code, `poi:<workspaceId>:<codeValue>`, and the forms in which
// code values are compared.

// Not parsed with URL, which would cut a code value at "#".
const PAYLOAD_PATTERN = /^poi:([^:]+):(.+)$/is;
// The GS1 symbology identifiers, and the field separator U+001D. Only some phones report them.
const GS1_PREFIX_PATTERN = /^\](C1|d2|Q3)/;
const GS1_SEPARATOR = '\u001d';
// GS1 text as it is printed under the bars: "(01)04012345678901(21)77".
const GS1_PRINTED_PATTERN = /^\(\d{2,4}\)/;
const UPC_A_AS_EAN_13_PATTERN = /^0(\d{12})$/;

export function buildPayload(workspaceId, codeValue) {
  return `poi:${workspaceId}:${codeValue}`;
}

/** Returns `{ workspaceId, codeValue }`, or undefined when `text` is a bare value. */
export function parsePayload(text) {
  const match = PAYLOAD_PATTERN.exec(text.trim());
  return match ? { workspaceId: match[1], codeValue: match[2] } : undefined;
}

/** Returns the payloads that `link` can stand for, since its sender may have percent-encoded it. */
export function listLinkPayloads(link) {
  try {
    return [decodeURIComponent(link), link];
  } catch {
    // A URIError means that the link holds a literal "%", so it was not encoded.
    return [link];
  }
}

export function removeGs1Markers(value) {
  return value.replace(GS1_PREFIX_PATTERN, '').replaceAll(GS1_SEPARATOR, '');
}

/** Removes the differences between what two phones report for the same symbol. */
export function normalizeCode(value) {
  return removeGs1Markers(value).replace(UPC_A_AS_EAN_13_PATTERN, '$1');
}

/** Like normalizeCode, and also removes the differences between two people typing the same code. */
export function foldCode(value) {
  const text = removeGs1Markers(value).trim();
  const plainText = GS1_PRINTED_PATTERN.test(text) ? text.replace(/[()\s]/g, '') : text;
  return normalizeCode(plainText).normalize('NFC').toLowerCase();
}
