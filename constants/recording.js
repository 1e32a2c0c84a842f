// Limits and formats of recordings, snapshots and uploads.
export const BYTES_PER_MEGABYTE = 1_000_000;

export const MAX_RECORDING_SEC = 15 * 60;
export const RECORDING_WARNING_SEC = 14 * 60;

export const MIN_FREE_BYTES = 200 * BYTES_PER_MEGABYTE;
export const RESERVED_FREE_BYTES = 50 * BYTES_PER_MEGABYTE;
// Android records at 8 Mbit/s, plus audio.
export const MAX_RECORDING_BYTES_PER_SEC = 1.1 * BYTES_PER_MEGABYTE;

// iOS holds a whole upload in memory. At this bit rate 15 minutes are about 180 MB.
export const UPLOAD_VIDEO_FORMAT = { shortSidePixels: 720, bitRate: 1_500_000 };
export const UPLOAD_RETRY_DELAYS_MS = [1000, 3000, 9000];
export const UPLOAD_IDLE_TIMEOUT_MS = 30_000;

export const CAPTURE_FORMATS = {
  video: { extension: 'mp4', mimeType: 'video/mp4' },
  snapshot: { extension: 'png', mimeType: 'image/png' },
};

// Magenta is visible in both themes and cannot be mistaken for the red of an alarm.
export const DEFAULT_PEN_COLOR = '#FF00FF';
export const MEDIA_BACKGROUND_COLOR = '#000000';
