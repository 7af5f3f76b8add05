import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import { NotFoundError } from '../../common/errors.ts';
import { binarySchema, buildingQuerySchema, idParamsSchema } from '../../common/schemas.ts';
import { registerUploads, UPLOAD_SCHEMA } from '../../plugins/upload.ts';
import { BUILDING_ROLES } from '../members/access.ts';
import { getReadableFile } from './get-readable-file.ts';
import { processUpload } from './process-upload.ts';
import { downloadQuerySchema, storedFileSchema } from './schemas.ts';
import { buildStorageKey, storeFile } from './store-file.ts';

const tags = ['files'];

export const fileRoutes: FastifyPluginCallbackZod = app => {
  const { database, fileStorage } = app.dependencies;
  registerUploads(app);

  app.post(
    '/files',
    {
      config: { access: BUILDING_ROLES },
      schema: {
        operationId: 'uploadFile',
        tags,
        querystring: buildingQuerySchema,
        ...UPLOAD_SCHEMA,
        response: { 201: storedFileSchema },
      },
    },
    async ({ member, body }, reply) => {
      const file = await storeFile(app.dependencies, member, await processUpload(body.file));
      return reply.code(201).send(file);
    },
  );

  app.get(
    '/files/:id/metadata',
    {
      config: { access: BUILDING_ROLES },
      schema: {
        operationId: 'getFileMetadata',
        tags,
        params: idParamsSchema,
        querystring: buildingQuerySchema,
        response: { 200: storedFileSchema },
      },
    },
    ({ member, params }) => getReadableFile(database, member, params.id),
  );

  app.get(
    '/files/:id',
    {
      config: { access: BUILDING_ROLES },
      schema: {
        operationId: 'downloadFile',
        tags,
        params: idParamsSchema,
        querystring: downloadQuerySchema,
        response: { 200: binarySchema },
      },
    },
    async ({ member, params, query }, reply) => {
      const file = await getReadableFile(database, member, params.id);
      if (query.variant === 'thumbnail' && file.contentType !== 'image/jpeg') {
        throw new NotFoundError('Thumbnail of file', file.id);
      }

      const bytes = await fileStorage.readFile(buildStorageKey(file.id, query.variant));
      return reply.type(file.contentType).header('content-disposition', 'attachment').send(bytes);
    },
  );
};
