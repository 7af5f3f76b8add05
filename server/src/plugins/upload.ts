import multipart from '@fastify/multipart';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { LIMITS } from '../common/limits.ts';
import { binarySchema } from '../common/schemas.ts';

/** The part of a route schema that declares one multipart field, `file`, received as a Buffer. */
export const UPLOAD_SCHEMA = {
  consumes: ['multipart/form-data'],
  body: z.object({ file: binarySchema }),
};

/** Enables multipart bodies for the routes of the calling plugin. */
export function registerUploads(app: FastifyInstance): void {
  app.register(multipart, {
    attachFieldsToBody: 'keyValues',
    limits: { fileSize: LIMITS.maxUploadBytes, files: 1, fields: 10 },
  });
}
