// The role PIN: its length, the delay after wrong tries, and the keypad's colours in both themes.
export const PIN_LENGTH = 6;
export const FAILURES_BEFORE_LOCKOUT = 5;
export const FIRST_LOCKOUT_MS = 30_000;
export const MAX_LOCKOUT_MS = 60 * 60_000;

export const KEYPAD_COLORS = { panel: '#0A2A5E', key: '#FFFFFF' };
