// Native libraries return a bare path on iOS and a `file:` URI on Android.
export function toFileUri(pathOrUri) {
  return pathOrUri.startsWith('/') ? `file://${pathOrUri}` : pathOrUri;
}
