// Rules for gateway addresses and web links.

// Phone keyboards insert a space after a full stop, a colon or a slash.
const SPACED_SEPARATOR = /\s*([.:/])\s*/g;
const IPV4_HOST = /^https?:\/\/\d+\.\d+\.\d+\.\d+(?=[:/]|$)/i;

export function isHttpUrl(text) {
  return /^https?:\/\/[^/\s]/i.test(text) && URL.canParse(text);
}

/** Control panels show 192.168.001.010, whose last octet a URL parser reads as octal 8. */
export function unpadIpAddress(url) {
  return url.replace(IPV4_HOST, (host) => host.replace(/\d+/g, (octet) => Number(octet)));
}

/** Removes what typing adds to a gateway address, so that it can be parsed. */
export function cleanTypedBaseUrl(text) {
  return unpadIpAddress(text.replace(SPACED_SEPARATOR, '$1'));
}

/** A base URL is exported and shown, so it must not hold a secret, and `/read` must fit its end. */
export function hasCredentialsOrQuery(url) {
  const { username, password, search } = new URL(url);
  return Boolean(username || password || search);
}

/** Drops trailing slashes, a pasted `/read` and any fragment. */
export function normalizeBaseUrl(url) {
  const { origin, pathname } = new URL(url);
  return origin + pathname.replace(/(\/read|\/)+$/i, '');
}

export function getOrigin(url) {
  return new URL(url).origin;
}

export function getHost(url) {
  return new URL(url).host;
}
