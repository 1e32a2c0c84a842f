// The schemas of the editors: the shared fields of utils/schema.js, plus what only a form has.
import { z } from 'zod';
import { t } from '../locales';
import { connectionSchema } from './schema';
import { createTextSchema, makeOptional } from './schemaFields';

// The secure store holds about 2 kB per entry.
const MAX_KEY_LENGTH = 1500;
// The key is sent in an HTTP header.
const PRINTABLE_ASCII = /^[ -~]+$/;

export const connectionFormSchema = connectionSchema.safeExtend({
  key: makeOptional(
    createTextSchema(MAX_KEY_LENGTH).refine(
      (key) => PRINTABLE_ASCII.test(key),
      t('validation.badKey'),
    ),
  ),
  isKeyRemoved: z.boolean(),
});
