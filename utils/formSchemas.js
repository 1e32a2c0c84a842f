// The schemas of the editors: the shared fields of utils/schema.js, plus what only a form has.
import { z } from 'zod';
import { t } from '../locales';
import {
  connectionSchema,
  dataPointSchema,
  poiSchema,
  pollSecondsSchema,
  resourceSchema,
} from './schema';
import { createTextSchema, makeOptional, makeRequired } from './schemaFields';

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

// Each child was validated by its own editor.
const childList = z.array(z.unknown());

export const poiFormSchema = poiSchema.safeExtend({
  dataPoints: childList,
  charts: childList,
  resources: childList,
  areAddressesConfirmed: z.boolean(),
});

// A blank interval is refused, because the schema's default may differ from the one in Settings.
export const dataPointFormSchema = dataPointSchema.safeExtend({
  pollSeconds: makeRequired(pollSecondsSchema),
});

// `pickedFile` is the result of the file picker; saving the POI copies it and sets `localPath`.
export const resourceFormSchema = resourceSchema
  .safeExtend({ localPath: makeOptional(z.string()), pickedFile: makeOptional(z.unknown()) })
  .overwrite(({ localPath, pickedFile, ...resource }) =>
    resource.kind === 'document' ? { ...resource, localPath, pickedFile } : resource,
  );
