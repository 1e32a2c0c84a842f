// A workspace file that cannot be imported or exported.

function formatPath(segments) {
  return segments
    .map((segment) => (typeof segment === 'number' ? `[${segment}]` : `.${segment}`))
    .join('')
    .slice(1);
}

/** `message` is fit to show. `path` reads like `pois[3].name`, and is empty for the whole file. */
export class WorkspaceFileError extends Error {
  constructor(message, pathSegments = []) {
    super(message);
    this.name = 'WorkspaceFileError';
    this.path = formatPath(pathSegments);
  }
}
