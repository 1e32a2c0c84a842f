// The schema of each record of a workspace file. Child lists are validated entry by entry, so that
// a large file is refused at its first error.
import { z } from 'zod';
import { FILE_VERSION } from '../../constants/workspaceFile';
import { t } from '../../locales';
import {
  chartSchema,
  connectionSchema,
  dataPointSchema,
  idSchema,
  nameSchema,
  poiSchema,
  resourceSchema,
} from '../schema';
import { createNumberSchema, makeOptional, makeRequired } from '../schemaFields';
import { WorkspaceFileError } from './WorkspaceFileError';

// Fields of the data model that belong to one phone, or that follow from the nesting.
const IGNORED_FIELDS = new Set([
  'createdAt',
  'favoriteOrder',
  'isDemo',
  'isFavorite',
  'lastCheckedAt',
  'localPath',
  'poiId',
  'secretRef',
  'status',
  'updatedAt',
  'workspaceId',
]);

function isJsonObject(input) {
  return typeof input === 'object' && input !== null && !Array.isArray(input);
}

const id = makeOptional(idSchema);
const list = z.custom(Array.isArray, t('workspaceFile.notList'));
const optionalList = list.nullish().transform((entries) => entries ?? []);

const version = createNumberSchema()
  .refine((number) => number <= FILE_VERSION, t('workspaceFile.newerVersion'))
  .refine(
    (number) => number >= FILE_VERSION,
    t('workspaceFile.badVersion', { version: FILE_VERSION }),
  );

const RECORD_SCHEMAS = {
  file: z.object({
    version: makeOptional(version),
    workspace: z.custom(isJsonObject, t('workspaceFile.notObject')),
    connections: optionalList,
    pois: list,
  }),
  workspace: z.object({
    id: makeRequired(z.guid(t('workspaceFile.notUuid')).toLowerCase()),
    name: nameSchema,
  }),
  connection: connectionSchema.safeExtend({ id }),
  poi: poiSchema.safeExtend({
    id,
    dataPoints: optionalList,
    charts: optionalList,
    resources: optionalList,
  }),
  dataPoint: dataPointSchema.safeExtend({ id, sortOrder: makeOptional(createNumberSchema()) }),
  chart: chartSchema.safeExtend({ id }),
  resource: resourceSchema.safeExtend({ id }),
};

export function listFields(recordType) {
  return Object.keys(RECORD_SCHEMAS[recordType].shape);
}

/** Returns the clean fields of `input`, or throws. `recordType` is a key of RECORD_SCHEMAS. */
export function parseRecord(recordType, input, path) {
  if (!isJsonObject(input)) throw new WorkspaceFileError(t('workspaceFile.notObject'), path);

  const schema = RECORD_SCHEMAS[recordType];
  const result = schema.safeParse(input);
  if (!result.success) {
    const [issue] = result.error.issues;
    throw new WorkspaceFileError(issue.message, [...path, ...issue.path]);
  }

  const unknownField = Object.keys(input).find(
    (field) => !Object.hasOwn(schema.shape, field) && !IGNORED_FIELDS.has(field),
  );
  if (unknownField !== undefined) {
    const fields = listFields(recordType).join(', ');
    throw new WorkspaceFileError(t('workspaceFile.unknownField', { fields }), [
      ...path,
      unknownField,
    ]);
  }
  return result.data;
}
