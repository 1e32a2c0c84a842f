// Formats the duration, date and size of a capture.
import { format } from 'date-fns/format';
import { BYTES_PER_MEGABYTE, CAPTURE_FORMATS } from '../constants/recording';
import { t } from '../locales';

/** 83 gives "1:23". */
export function formatDuration(durationSec) {
  return `${Math.floor(durationSec / 60)}:${String(durationSec % 60).padStart(2, '0')}`;
}

export function formatCaptureDate(date) {
  return format(date, 'd MMM yyyy, HH:mm');
}

/** Includes the UTC offset, because the receiver of a snapshot may be in another time zone. */
export function formatSnapshotTimestamp(date) {
  return format(date, 'd MMM yyyy, HH:mm:ss O');
}

export function formatFileSize(sizeBytes) {
  const megabytes = Math.max(sizeBytes / BYTES_PER_MEGABYTE, 0.1);
  return t('recordings.megabytes', { size: megabytes.toFixed(1) });
}

/** Gives "MP4 · 1:23" or "PNG". */
export function describeCaptureFormat({ kind, durationSec }) {
  const formatName = CAPTURE_FORMATS[kind].extension.toUpperCase();
  return kind === 'video' ? `${formatName} · ${formatDuration(durationSec)}` : formatName;
}

/** The text that is shared with the link of an uploaded capture. */
export function buildLinkMessage({ title, poiName, createdAt, note, remoteUrl }) {
  const heading = [title, poiName, formatCaptureDate(createdAt)].join(' · ');
  return [heading, note, remoteUrl].filter(Boolean).join('\n');
}

/** The name, without an extension, that the receiver of a shared file sees. */
export function buildSharedName({ title, poiName, createdAt }) {
  return `${format(createdAt, 'yyyy-MM-dd HHmmss')} ${poiName} ${title}`;
}
