// Rules for gateway addresses.
export function isHttpUrl(text) {
  return /^https?:\/\/[^/\s]/i.test(text) && URL.canParse(text);
}

/** Drops trailing slashes, a pasted `/read`, and any credentials, query or fragment. */
export function normalizeBaseUrl(text) {
  const { origin, pathname } = new URL(text);
  return origin + pathname.replace(/\/+$/, '').replace(/\/read$/i, '');
}

export function getOrigin(url) {
  return new URL(url).origin;
}
