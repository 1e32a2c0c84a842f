// Reads and validates the configuration file. docs/gateway.md describes every field.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { z } from 'zod';
import { ConfigError } from './errors.js';
import { DIALECTS } from './sources/odbc/dialects.js';
import { DA_WRAPPERS } from './sources/opcua/daWrappers.js';

const MIN_KEY_LENGTH = 24;

const text = z
  .string()
  .min(1)
  .refine((value) => !value.includes('\uFFFD'), 'Unreadable character; save the file as UTF-8');

const secret = z
  .union([text, z.strictObject({ env: text })], 'Expected a string or {"env": "NAME"}')
  .transform((value, context) => {
    if (typeof value === 'string') return value;
    if (!process.env[value.env]) context.addIssue(`Environment variable ${value.env} is not set`);
    return process.env[value.env];
  });

const key = secret.pipe(
  z
    .string()
    .min(MIN_KEY_LENGTH, `A key needs at least ${MIN_KEY_LENGTH} characters`)
    .regex(/^[!-~][ -~]*[!-~]$/, 'A key must be printable ASCII, with no space at either end'),
);

const opcUaFields = {
  endpoint: z.url({
    protocol: /^opc\.tcp$/,
    hostname: /./,
    error: 'Expected a URL such as opc.tcp://plc:4840',
  }),
  security: z.enum(['SignAndEncrypt', 'Sign', 'None']).default('SignAndEncrypt'),
  securityPolicy: z
    .enum(['Basic256Sha256', 'Aes128_Sha256_RsaOaep', 'Aes256_Sha256_RsaPss'])
    .default('Basic256Sha256'),
  user: z.strictObject({ name: text, password: secret }).optional(),
};

const opcUaSource = z.strictObject({ protocol: z.literal('opcua'), ...opcUaFields });

const opcDaSource = z.strictObject({
  protocol: z.literal('opcda'),
  ...opcUaFields,
  wrapper: z.enum(Object.keys(DA_WRAPPERS)),
  namespace: z.union([z.int().min(0).max(0xffff), text], 'Expected a namespace index or URI'),
  prefix: text.optional(),
});

const odbcSource = z.strictObject({
  protocol: z.literal('odbc'),
  connectionString: secret,
  dialect: z.enum(Object.keys(DIALECTS)),
  tables: z.array(text).min(1, 'List at least one table or view'),
  functions: z.array(text.toLowerCase()).default([]),
  maxConnections: z.int().min(1).max(16).default(4),
});

const sourceName = z.string().regex(/^[\w-]{1,64}$/);

const sources = z
  .record(sourceName, z.discriminatedUnion('protocol', [opcUaSource, opcDaSource, odbcSource]), {
    error: (issue) =>
      issue.code === 'invalid_key'
        ? 'A source name has 1 to 64 letters, digits, - or _'
        : undefined,
  })
  .refine((value) => Object.keys(value).length > 0, 'At least one source is required');

const httpUrl = z.url({ protocol: /^https?$/, error: 'Expected an http(s) URL', abort: true });

const origin = httpUrl.refine(
  (value) => new URL(value).origin === value,
  'Expected an origin with no path, such as https://app.example.com',
);

const uploads = z.strictObject({
  maxFileMegabytes: z.number().positive().default(1000),
  maxTotalMegabytes: z.number().positive().default(20_000),
  expiryDays: z.number().positive().default(30),
});

function createConfigSchema(configDirectory) {
  const filePath = text.transform((value) => path.resolve(configDirectory, value));
  return z.strictObject({
    listen: z
      .strictObject({
        host: text.default('127.0.0.1'),
        port: z.int().min(1).max(65535).default(8420),
      })
      .prefault({}),
    keys: z.array(key, 'Expected a list of keys').min(1, 'At least one key is required'),
    dataDir: filePath,
    sources,
    tls: z.strictObject({ certificateFile: filePath, keyFile: filePath }).optional(),
    allowedOrigins: z.array(origin).default([]),
    publicUrl: httpUrl.transform((value) => value.replace(/\/+$/, '')).optional(),
    uploads: uploads.prefault({}),
    logLevel: z.enum(['debug', 'info', 'warn', 'error']).default('info'),
  });
}

function readJsonFile(filePath) {
  try {
    return JSON.parse(legacyHookDecode(readFileSync(filePath), 'utf-8'));
  } catch (error) {
    // A SyntaxError may quote the text around the mistake, which can be a key.
    throw new ConfigError(error.message.replace(/(, )?(\.\.\.)?".*/s, ' in JSON'));
  }
}

/** Returns the configuration with defaults filled in, secrets resolved and paths absolute. */
export function loadConfig(configPath) {
  const result = createConfigSchema(path.dirname(configPath)).safeParse(readJsonFile(configPath));
  if (result.success) return result.data;
  const lines = result.error.issues.map(
    (issue) => `${z.core.toDotPath(issue.path) || 'top level'}: ${issue.message}`,
  );
  throw new ConfigError(lines.join('\n'));
}
