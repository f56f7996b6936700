import fastifyMultipart from '@fastify/multipart';
import { LIMITS, Refusal } from '@ilson/domain';
import * as z from 'zod';
import { Photo } from './replies.js';
import { route } from './route.js';

const binary = { type: 'string', format: 'binary' };

const UPLOAD = {
  consumes: ['multipart/form-data'],
  documentedAs: { body: { type: 'object', properties: { file: binary }, required: ['file'] } },
};

const JPEG = {
  response: { 200: { description: 'The photo', content: { 'image/jpeg': { schema: binary } } } },
};

async function readUpload(request) {
  try {
    const part = request.isMultipart() && (await request.file());
    if (part?.fieldname === 'file') return await part.toBuffer();
  } catch (error) {
    throw new Refusal(error.statusCode === 413 ? 'too_large' : 'invalid', { field: 'file' });
  }
  throw new Refusal('required', { field: 'file' });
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
    async (request) => media.upload(request.user, await readUpload(request)),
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
      const jpeg = await media.read(user, params.key, query.size);
      // A key's photo never changes, but who may see it does, and one browser has many users.
      reply.headers({ 'cache-control': 'private, max-age=86400', vary: 'authorization, origin' });
      return reply.type('image/jpeg').send(jpeg);
    },
  );
}
