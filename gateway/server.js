// Assembles the HTTP server from the configuration: TLS, CORS, error replies and routes.
import { mkdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { createSecureContext } from 'node:tls';
import cors from '@fastify/cors';
import Fastify, { LogController } from 'fastify';
import { createAuthHook } from './auth.js';
import { ConfigError, RequestError, toRequestError } from './errors.js';
import { MAX_BODY_BYTES } from './limits.js';
import { registerReadRoute } from './routes/read.js';
import { registerShareRoute, registerUploadRoute } from './routes/uploads.js';
import { createSources } from './sources/createSources.js';
import { openUploadStore } from './uploadStore.js';

const PREFLIGHT_MAX_AGE_SECONDS = 24 * 60 * 60;

// Frees the socket, and the partial upload, of a phone that left the network mid-request.
const IDLE_SOCKET_TIMEOUT_MS = 120_000;

async function readTlsOptions({ certificateFile, keyFile }) {
  try {
    const options = { cert: await readFile(certificateFile), key: await readFile(keyFile) };
    createSecureContext(options); // Throws if the files are not a matching PEM pair.
    return options;
  } catch (error) {
    throw new ConfigError(`tls: ${error.message}`);
  }
}

function sendError(error, request, reply) {
  const { statusCode, code, message } = toRequestError(error);
  if (code === 'INTERNAL') request.log.error(error);
  return reply.code(statusCode).send({ error: { code, message } });
}

/** Returns a Fastify instance that is ready to listen. Closing it closes the sources. */
export async function createServer(config) {
  const app = Fastify({
    https: config.tls && (await readTlsOptions(config.tls)),
    logger: { level: config.logLevel },
    // Polling would flood the log, and the URL of a share link is a secret.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_BODY_BYTES,
    connectionTimeout: IDLE_SOCKET_TIMEOUT_MS,
    return503OnClosing: false,
    ajv: { customOptions: { coerceTypes: false, allowUnionTypes: true } },
  });

  await mkdir(config.dataDir, { recursive: true, mode: 0o700 }).catch((error) => {
    throw new ConfigError(`dataDir: ${error.message}`);
  });
  const uploadDirectory = path.join(config.dataDir, 'uploads');
  const uploadStore = await openUploadStore(uploadDirectory, config.uploads, app.log);
  const sources = await createSources(config, app.log);
  app.addHook('onClose', async () => {
    uploadStore.close();
    await Promise.all([...sources.values()].map((source) => source.close()));
  });

  if (config.allowedOrigins.length > 0) {
    await app.register(cors, {
      origin: config.allowedOrigins,
      allowedHeaders: ['Authorization', 'Content-Type'],
      maxAge: PREFLIGHT_MAX_AGE_SECONDS,
    });
  }

  app.setErrorHandler(sendError);
  app.setNotFoundHandler(async () => {
    throw new RequestError('NOT_FOUND', 'No such path. A base URL ends in /sources/<name>.');
  });

  app.get('/health', async () => ({ status: 'ok' }));
  app.register(registerShareRoute, { uploadStore });
  app.register(
    async (scope) => {
      scope.decorateRequest('source', null);
      scope.addHook('onRequest', createAuthHook(config.keys));
      scope.addHook('onRequest', async (request) => {
        const { sourceName } = request.params;
        request.source = sources.get(sourceName);
        if (!request.source) {
          throw new RequestError('NOT_FOUND', `The gateway has no source named "${sourceName}".`);
        }
      });
      scope.register(registerReadRoute);
      scope.register(registerUploadRoute, { uploadStore, publicUrl: config.publicUrl });
    },
    { prefix: '/sources/:sourceName' },
  );
  return app;
}
