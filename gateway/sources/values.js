// The protocol's rules for addresses and values that hold for every kind of source.
import { ItemError } from '../errors.js';
import { MAX_ADDRESS_LENGTH, MAX_TEXT_LENGTH } from '../limits.js';

// A 32-bit float keeps any 6 decimal digits, and 9 digits identify any 32-bit float.
const MIN_FLOAT32_DIGITS = 6;
const MAX_FLOAT32_DIGITS = 9;

export function checkAddressLength(address) {
  if (address.length === 0 || address.length > MAX_ADDRESS_LENGTH) {
    throw new ItemError('NOT_FOUND', `An address has 1 to ${MAX_ADDRESS_LENGTH} characters.`);
  }
}

/** Returns a BigInt as a number, or as a decimal string if a number would lose digits. */
export function encodeInteger(value) {
  return Number.isSafeInteger(Number(value)) ? Number(value) : String(value);
}

export function encodeDouble(value) {
  if (!Number.isFinite(value)) throw new ItemError('BAD_VALUE', `The value is ${value}.`);
  return value;
}

/** Returns the shortest decimal that is the same 32-bit float: 72.1, not 72.0999984741211. */
export function encodeFloat(value) {
  const float = Math.fround(encodeDouble(value));
  for (let digitCount = MIN_FLOAT32_DIGITS; digitCount < MAX_FLOAT32_DIGITS; digitCount += 1) {
    const candidate = Number(float.toPrecision(digitCount));
    if (Math.fround(candidate) === float) return candidate;
  }
  return Number(float.toPrecision(MAX_FLOAT32_DIGITS));
}

export function encodeText(value) {
  if (value.length <= MAX_TEXT_LENGTH) return value;
  return `${value.slice(0, MAX_TEXT_LENGTH - 1).toWellFormed()}…`;
}

export function encodeBytes(buffer) {
  return encodeText(`0x${buffer.toString('hex', 0, MAX_TEXT_LENGTH)}`);
}
