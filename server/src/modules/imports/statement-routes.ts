import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import { buildingQuerySchema, idempotencyHeadersSchema } from '../../common/schemas.ts';
import { runBuildingWrite } from '../../plugins/building-write.ts';
import { registerUploads, UPLOAD_SCHEMA } from '../../plugins/upload.ts';
import { createImportWorkers } from './import-workers.ts';
import { enforcePreviewLimit } from './preview-rate-limit.ts';
import { confirmTransactions } from './statement/confirm-transactions.ts';
import { previewStatement } from './statement/preview-statement.ts';
import {
  confirmationResultsSchema,
  confirmationSchema,
  statementPreviewSchema,
} from './statement/schemas.ts';

const tags = ['imports'];

export const bankStatementRoutes: FastifyPluginCallbackZod = app => {
  const workers = createImportWorkers();
  app.addHook('onClose', workers.close);
  registerUploads(app);

  app.post(
    '/imports/statements/preview',
    {
      config: { access: ['admin'] },
      onRequest: enforcePreviewLimit,
      schema: {
        operationId: 'previewBankStatement',
        tags,
        querystring: buildingQuerySchema,
        ...UPLOAD_SCHEMA,
        response: { 200: statementPreviewSchema },
      },
    },
    ({ member, body }) =>
      previewStatement({ ...app.dependencies, workers }, member.buildingId, body.file),
  );

  app.post(
    '/imports/statements/confirm',
    {
      config: { access: ['admin'] },
      schema: {
        operationId: 'confirmBankTransactions',
        tags,
        querystring: buildingQuerySchema,
        headers: idempotencyHeadersSchema,
        body: confirmationSchema,
        response: { 200: confirmationResultsSchema },
      },
    },
    request =>
      runBuildingWrite(request, async context => ({
        results: await confirmTransactions(context, request.body),
      })),
  );
};
