import { setImmediate as nextTurn } from 'node:timers/promises';
import fastifyMultipart from '@fastify/multipart';
import { LIMITS, Refusal } from '@ilson/domain';
import * as z from 'zod';
import { limitSimultaneous } from './rates.js';
import { Photo } from './replies.js';
import { route } from './route.js';

// An upload waits in memory for its turn to be decoded. The app sends one or two at a time.
const MAX_UPLOADS_AT_ONCE = 12;

const binary = { type: 'string', format: 'binary' };

const UPLOAD = {
  consumes: ['multipart/form-data'],
  documentedAs: { body: { type: 'object', properties: { file: binary }, required: ['file'] } },
};

const JPEG = {
  response: { 200: { description: 'The photo', content: { 'image/jpeg': { schema: binary } } } },
};

// A key's photo never changes, but who may see it does, and one browser has many users.
const KEEP_FOR_A_DAY = { 'cache-control': 'private, max-age=86400', vary: 'authorization, origin' };
const DO_NOT_KEEP = { 'cache-control': 'no-store' };

const refusalAtFile = (code) => new Refusal(code, { field: 'file' });

function refuseUnreadable(error) {
  throw refusalAtFile(error.statusCode === 413 ? 'too_large' : 'invalid');
}

/** Takes a chunk for each turn of the event loop. Megabytes at a time would hold up chat. */
async function readGently(stream, maxBytes) {
  const bytes = Buffer.allocUnsafe(maxBytes);
  let length = 0;
  for await (const chunk of stream) {
    length += chunk.copy(bytes, length);
    await nextTurn();
  }
  return bytes.subarray(0, length);
}

async function readUpload(request) {
  const part = request.isMultipart() && (await request.file().catch(refuseUnreadable));
  if (part?.fieldname !== 'file') throw refusalAtFile('required');
  const maxBytes = Math.min(request.headers['content-length'] ?? Infinity, LIMITS.photoBytes);
  const bytes = await readGently(part.file, maxBytes).catch(refuseUnreadable);
  if (part.file.truncated) throw refusalAtFile('too_large');
  return bytes;
}

export async function mediaRoutes(app) {
  const { media } = app.services;
  await app.register(fastifyMultipart, {
    limits: { fileSize: LIMITS.photoBytes, files: 1, fields: 4, fieldSize: 1024 },
  });

  route(
    app,
    'POST /media',
    {
      summary: 'Upload a JPEG, PNG or WebP',
      reply: Photo,
      created: true,
      rate: 'upload',
      schema: UPLOAD,
    },
    limitSimultaneous(MAX_UPLOADS_AT_ONCE, async (request) =>
      media.upload(request.user, await readUpload(request)),
    ),
  );

  route(
    app,
    'GET /media/:key',
    {
      summary: 'A photo, or its thumbnail',
      query: z.object({ size: z.enum(['full', 'thumb']).default('full') }),
      schema: JPEG,
    },
    async ({ user, params, query }, reply) => {
      const { jpeg, mayBeKept } = await media.read(user, params.key, query.size);
      return reply
        .headers(mayBeKept ? KEEP_FOR_A_DAY : DO_NOT_KEEP)
        .type('image/jpeg')
        .send(jpeg);
    },
  );
}
