// POST /sources/<name>/upload stores a capture; GET /shared/<file> serves it with no key.
import multipart from '@fastify/multipart';
import send from '@fastify/send';
import { RequestError } from '../errors.js';

const SHARE_PATH = '/shared';

const SHARE_HEADERS = {
  'Cache-Control': 'private, no-cache',
  'X-Content-Type-Options': 'nosniff',
  'X-Robots-Tag': 'noindex',
};

/** Yields the content of the multipart field `file`. */
async function* readFileField(request) {
  try {
    const part = await request.file();
    if (part?.fieldname !== 'file') throw new Error('expected a file in the field "file"');
    yield* part.file;
  } catch (error) {
    throw new RequestError('BAD_REQUEST', `The upload is malformed: ${error.message}.`);
  }
}

export async function registerUploadRoute(app, { uploadStore, publicUrl }) {
  // The store enforces the size limit, together with the quota.
  await app.register(multipart, { limits: { fileSize: Infinity, fields: 10, fieldSize: 1024 } });

  app.post('/upload', async (request) => {
    try {
      const { fileName, sizeBytes } = await uploadStore.saveFile(readFileField(request));
      request.log.info({ ip: request.ip, sizeBytes }, 'Upload stored');
      const baseUrl = publicUrl ?? `${request.protocol}://${request.host}`;
      return { remoteUrl: `${baseUrl}${SHARE_PATH}/${fileName}` };
    } finally {
      // Phones and browsers read the reply only once the whole body is sent, so discard the rest.
      request.raw.unpipe().resume();
    }
  });
}

export async function registerShareRoute(app, { uploadStore }) {
  app.get(`${SHARE_PATH}/:fileName`, async (request, reply) => {
    const { fileName } = request.params;
    if (!uploadStore.hasFile(fileName)) {
      return reply
        .code(404)
        .send('This link has expired or is wrong. Ask the sender for a new one.');
    }
    const { statusCode, headers, stream } = await send(request.raw, fileName, {
      root: uploadStore.directory,
      cacheControl: false,
    });
    return reply.code(statusCode).headers(headers).headers(SHARE_HEADERS).send(stream);
  });
}
