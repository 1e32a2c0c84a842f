// The workspace file format. See docs/workspace-file.md.
export const FILE_VERSION = 1;
export const FILE_EXTENSION = 'vds';
export const FILE_MIME_TYPE = 'application/octet-stream';
export const MAX_FILE_MEGABYTES = 20;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 ** 2;
