// Maps the URLs that other apps open this one with to routes.
import { fromBase64url, toBase64url } from '@exodus/bytes/base64.js';

const FILE_URL = /^(file|content):/i;
const SHARE_URL = /^[\w+.-]+:\/\/expo-sharing\b/i;
const CODE_URL = /^poi:/i;

/** Returns the route for a file, a share or a code payload, and undefined for any other `url`. */
export function getIncomingRoute(url) {
  // The router decodes a parameter more than once, which would corrupt a percent-encoded URI.
  if (FILE_URL.test(url)) return `/import?file=${toBase64url(new TextEncoder().encode(url))}`;
  // Every share has the same URL; the time tells an open Import screen that this one is new.
  if (SHARE_URL.test(url)) return `/import?sharedAt=${Date.now()}`;
  if (CODE_URL.test(url)) return `/scan?code=${encodeURIComponent(url)}`;
  return undefined;
}

/** Returns the URI in the `file` parameter of `/import`. Throws unless it names a local file. */
export function decodeFileParameter(parameter) {
  const uri = new TextDecoder().decode(fromBase64url(parameter));
  if (!FILE_URL.test(uri)) throw new Error('Parameter "file" is not a file: or content: URI');
  return uri;
}
