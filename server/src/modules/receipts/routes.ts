import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import { binarySchema, buildingQuerySchema, idParamsSchema } from '../../common/schemas.ts';
import { readSnapshot } from '../../database/snapshot.ts';
import { setDownloadHeaders } from '../../plugins/download.ts';
import { getPdfRenderer } from '../reports/renderer.ts';
import { buildReceiptDocument } from './receipt-document.ts';
import { buildStatementDocument } from './statement-document.ts';

const schema = {
  tags: ['receipts'],
  params: idParamsSchema,
  querystring: buildingQuerySchema,
  response: { 200: binarySchema },
};

export const receiptRoutes: FastifyPluginCallbackZod = app => {
  const { database, clock } = app.dependencies;
  const renderPdf = getPdfRenderer(app);

  app.get(
    '/payments/:id/receipt',
    {
      config: { access: ['admin', 'resident'] },
      schema: { ...schema, operationId: 'downloadReceipt' },
    },
    async ({ member, params }, reply) => {
      const document = await readSnapshot(database, snapshot =>
        buildReceiptDocument(snapshot, { member, paymentId: params.id, now: clock.getNow() }),
      );
      const bytes = await renderPdf(document);
      setDownloadHeaders(reply, 'receipt', 'pdf');
      return bytes;
    },
  );

  app.get(
    '/flats/:id/statement/pdf',
    {
      config: { access: ['admin', 'resident'] },
      schema: { ...schema, operationId: 'downloadFlatStatement' },
    },
    async ({ member, params }, reply) => {
      const document = await readSnapshot(database, snapshot =>
        buildStatementDocument(snapshot, { member, flatId: params.id, now: clock.getNow() }),
      );
      const bytes = await renderPdf(document);
      setDownloadHeaders(reply, 'statement', 'pdf');
      return bytes;
    },
  );
};
