// Formats times in the phone's zone.
import { isSameDay } from 'date-fns/isSameDay';
import { lightFormat } from 'date-fns/lightFormat';

export function formatTimeOfDay(time) {
  return lightFormat(time, 'HH:mm:ss');
}

export function formatDateTime(time) {
  return lightFormat(time, 'yyyy-MM-dd HH:mm:ss');
}

/** Adds the date when `time` is not on the same day as `now`. */
export function formatReadingTime(time, now) {
  return isSameDay(time, now) ? formatTimeOfDay(time) : lightFormat(time, 'yyyy-MM-dd HH:mm');
}
