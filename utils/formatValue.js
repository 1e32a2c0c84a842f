// Formats a reading's value for display.
import { t } from '../locales';

const SIGNIFICANT_DIGITS = 15;

function formatNumber(value, decimals) {
  const factor = 10 ** decimals;
  const scaled = Math.abs(value) * factor;
  if (scaled >= 10 ** SIGNIFICANT_DIGITS) return value.toFixed(decimals);
  // toFixed alone rounds 2.675 down, because its binary form is 2.67499…, and prints -0.04 as "-0.0".
  const rounded = Math.round(Number(scaled.toPrecision(SIGNIFICANT_DIGITS))) / factor;
  return (Math.sign(value) * rounded).toFixed(decimals);
}

/** Rounds a number to `decimals`. Text stays unchanged, so "0042" and 64-bit integers keep every digit. */
export function formatValue(value, decimals) {
  if (typeof value === 'number') return formatNumber(value, decimals);
  if (typeof value === 'boolean') return t(`values.${value}`);
  if (value == null) return t('values.none');
  return value.trim() === '' ? t('values.emptyText') : value;
}
