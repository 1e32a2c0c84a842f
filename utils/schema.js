// The editable fields of the data model, shared by the forms and by import. Ids, references and
// children are added by each of those with `safeExtend`.
import { z } from 'zod';
import {
  CHART_KINDS,
  DEFAULT_DECIMALS,
  DEFAULT_POLL_SECONDS,
  DEFAULT_WINDOW_MINUTES,
  MAX_CHART_POINTS,
  MAX_CODE_LENGTH,
  MAX_DECIMALS,
  MAX_NAME_LENGTH,
  MAX_POLL_SECONDS,
  MAX_TEXT_LENGTH,
  MAX_UNIT_LENGTH,
  MAX_WINDOW_MINUTES,
  POI_TYPES,
  PROTOCOLS,
  RESOURCE_KINDS,
} from '../constants/model';
import { t } from '../locales';
import { cleanResourceValue, findResourceValueError } from './resourceLinks';
import {
  createEnumSchema,
  createIntegerSchema,
  createNumberSchema,
  createTextSchema,
  makeOptional,
  makeRequired,
} from './schemaFields';
import { cleanTypedBaseUrl, hasCredentialsOrQuery, isHttpUrl, normalizeBaseUrl } from './urls';

export const nameSchema = makeRequired(createTextSchema(MAX_NAME_LENGTH));
export const idSchema = makeRequired(createTextSchema(MAX_CODE_LENGTH));
export const pollSecondsSchema = createIntegerSchema(1, MAX_POLL_SECONDS);

export const connectionSchema = z.object({
  name: nameSchema,
  baseUrl: makeRequired(
    createTextSchema(MAX_TEXT_LENGTH)
      .transform(cleanTypedBaseUrl)
      .refine(isHttpUrl, { error: t('validation.badBaseUrl'), abort: true })
      .refine((url) => !hasCredentialsOrQuery(url), t('validation.baseUrlExtras'))
      .transform(normalizeBaseUrl),
  ),
  protocol: makeRequired(createEnumSchema(PROTOCOLS)),
});

export const poiSchema = z.object({
  name: nameSchema,
  type: makeOptional(createEnumSchema(POI_TYPES), POI_TYPES[0]),
  area: makeOptional(createTextSchema(MAX_NAME_LENGTH)),
  description: makeOptional(createTextSchema(MAX_TEXT_LENGTH)),
  codeValue: makeRequired(createTextSchema(MAX_CODE_LENGTH)),
});

export const dataPointSchema = z
  .object({
    connectionId: idSchema,
    address: makeRequired(createTextSchema(MAX_TEXT_LENGTH)),
    label: nameSchema,
    unit: makeOptional(createTextSchema(MAX_UNIT_LENGTH)),
    decimals: makeOptional(createIntegerSchema(0, MAX_DECIMALS), DEFAULT_DECIMALS),
    alarmLow: makeOptional(createNumberSchema()),
    alarmHigh: makeOptional(createNumberSchema()),
    pollSeconds: makeOptional(pollSecondsSchema, DEFAULT_POLL_SECONDS),
  })
  .refine(({ alarmLow = -Infinity, alarmHigh = Infinity }) => alarmLow < alarmHigh, {
    path: ['alarmLow'],
    error: t('validation.lowNotBelowHigh'),
  });

const pointCountMessage = t('validation.chartPointCount', { max: MAX_CHART_POINTS });

export const chartSchema = z
  .object({
    kind: makeRequired(createEnumSchema(CHART_KINDS)),
    title: nameSchema,
    pointIds: z
      .array(idSchema, pointCountMessage)
      .min(1, pointCountMessage)
      .max(MAX_CHART_POINTS, pointCountMessage),
    windowMinutes: makeOptional(createIntegerSchema(1, MAX_WINDOW_MINUTES)),
  })
  .overwrite(({ windowMinutes = DEFAULT_WINDOW_MINUTES, ...chart }) =>
    chart.kind === 'trend' ? { ...chart, windowMinutes } : chart,
  );

export const resourceSchema = z
  .object({
    kind: makeRequired(createEnumSchema(RESOURCE_KINDS)),
    label: nameSchema,
    value: makeRequired(createTextSchema(MAX_TEXT_LENGTH)),
  })
  .overwrite((resource) => ({ ...resource, value: cleanResourceValue(resource) }))
  .superRefine((resource, context) => {
    const message = findResourceValueError(resource);
    if (message) context.addIssue({ code: 'custom', path: ['value'], message });
  });
