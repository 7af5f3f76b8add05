import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import { binarySchema } from '../../common/schemas.ts';
import { readSnapshot } from '../../database/snapshot.ts';
import { setDownloadHeaders } from '../../plugins/download.ts';
import { yearlyFinancesQuerySchema } from '../finances/schemas.ts';
import { loadMonthlyReport, loadYearlyReport } from './load-report.ts';
import { buildMonthlyDocument } from './monthly-document.ts';
import { getPdfRenderer } from './renderer.ts';
import { monthlyReportQuerySchema, reportSummarySchema } from './schemas.ts';
import { buildYearlyDocument } from './yearly-document.ts';

const monthlySchema = { tags: ['reports'], querystring: monthlyReportQuerySchema };
const yearlySchema = { tags: ['reports'], querystring: yearlyFinancesQuerySchema };

export const reportRoutes: FastifyPluginCallbackZod = app => {
  const { database, clock } = app.dependencies;
  const renderPdf = getPdfRenderer(app);

  app.get(
    '/reports/monthly',
    {
      config: { access: ['admin'] },
      schema: {
        ...monthlySchema,
        operationId: 'downloadMonthlyReport',
        response: { 200: binarySchema },
      },
    },
    async ({ query }, reply) => {
      const document = await readSnapshot(database, snapshot =>
        buildMonthlyDocument(snapshot, query, clock.getNow()),
      );
      const bytes = await renderPdf(document);
      setDownloadHeaders(reply, `report-${query.month}`, 'pdf');
      return bytes;
    },
  );

  app.get(
    '/reports/monthly/summary',
    {
      config: { access: ['admin'] },
      schema: {
        ...monthlySchema,
        operationId: 'getMonthlyReportSummary',
        response: { 200: reportSummarySchema },
      },
    },
    async ({ query }) => {
      const report = await readSnapshot(database, snapshot =>
        loadMonthlyReport(snapshot, query, clock.getNow()),
      );
      return report.summary;
    },
  );

  app.get(
    '/reports/yearly',
    {
      config: { access: ['admin'] },
      schema: {
        ...yearlySchema,
        operationId: 'downloadYearlyReport',
        response: { 200: binarySchema },
      },
    },
    async ({ query }, reply) => {
      const document = await readSnapshot(database, snapshot =>
        buildYearlyDocument(snapshot, query, clock.getNow()),
      );
      const bytes = await renderPdf(document);
      setDownloadHeaders(reply, `yearly-report-${query.year}`, 'pdf');
      return bytes;
    },
  );

  app.get(
    '/reports/yearly/summary',
    {
      config: { access: ['admin'] },
      schema: {
        ...yearlySchema,
        operationId: 'getYearlyReportSummary',
        response: { 200: reportSummarySchema },
      },
    },
    async ({ query }) => {
      const report = await readSnapshot(database, snapshot =>
        loadYearlyReport(snapshot, query, clock.getNow()),
      );
      return report.summary;
    },
  );
};
