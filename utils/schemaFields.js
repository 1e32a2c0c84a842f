// Field schemas that accept what people type into forms and files, and give the clean value.
import { z } from 'zod';
import { t } from '../locales';

const DECIMAL_NUMBER = /^[+-]?(\d+([.,]\d*)?|[.,]\d+)(e[+-]?\d+)?$/i;
// "1,500" is 1500 with a grouping comma and 1.5 with a decimal comma.
const AMBIGUOUS_NUMBER = /^[+-]?[1-9]\d{0,2},\d{3}$/;
const REPLACEMENT_CHARACTER = '\uFFFD';

/** Trims text, and maps null and blank text to undefined. */
function normalizeInput(input) {
  const value = typeof input === 'string' ? input.trim() : input;
  return value === '' || value === null ? undefined : value;
}

function createTypeError(message) {
  return { error: (issue) => (issue.input === undefined ? t('validation.required') : message) };
}

function parseNumber(input, context) {
  if (typeof input !== 'string') return input;
  const text = input.replace('\u2212', '-');
  const decimal = text.replace(',', '.');
  if (AMBIGUOUS_NUMBER.test(text)) {
    const readings = { text, grouped: text.replace(',', ''), decimal: Number(decimal) };
    context.addIssue({ code: 'custom', message: t('validation.ambiguousNumber', readings) });
  }
  return DECIMAL_NUMBER.test(text) ? Number(decimal) : text;
}

function simplifyName(name) {
  return name.toLowerCase().replace(/[\s_-]/g, '');
}

export function makeRequired(schema) {
  return z.preprocess(normalizeInput, schema);
}

/** Accepts an absent, null or blank value, and gives `defaultValue` for it. */
export function makeOptional(schema, defaultValue) {
  const optionalSchema = z.preprocess(
    (input) => normalizeInput(input) ?? defaultValue,
    schema.optional(),
  );
  return defaultValue === undefined
    ? optionalSchema.optional()
    : optionalSchema.prefault(defaultValue);
}

/** Also takes a safe integer, as its digits: spreadsheet tools write ids and barcodes as numbers. */
export function createTextSchema(maxLength) {
  return z.preprocess(
    (input) => (Number.isSafeInteger(input) ? String(input) : input),
    z
      .string(createTypeError(t('validation.notText')))
      .max(maxLength, { error: t('validation.tooLong', { max: maxLength }), abort: true })
      .refine((text) => !text.includes(REPLACEMENT_CHARACTER), t('validation.badEncoding')),
  );
}

export function createNumberSchema() {
  return z.preprocess(parseNumber, z.number(createTypeError(t('validation.notNumber'))));
}

export function createIntegerSchema(min, max) {
  const message = t('validation.integerRange', { min, max });
  return z.preprocess(parseNumber, z.int(message).min(min, message).max(max, message));
}

/** Matches `options` whatever the letter case, spaces, hyphens or underscores. */
export function createEnumSchema(options) {
  const optionsByName = new Map(options.map((option) => [simplifyName(option), option]));
  const findOption = (input) =>
    typeof input === 'string' ? (optionsByName.get(simplifyName(input)) ?? input) : input;
  const message = t('validation.notOneOf', { options: options.join(', ') });
  return z.preprocess(findOption, z.enum(options, createTypeError(message)));
}
