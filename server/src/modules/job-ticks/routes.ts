import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import { createListSchema } from '../../common/schemas.ts';
import { listJobDays, listJobTicks } from './queries.ts';
import { jobDaySchema, jobDaysQuerySchema, jobTickSchema, jobTicksQuerySchema } from './schemas.ts';

const tags = ['job-ticks'];

export const jobTickRoutes: FastifyPluginCallbackZod = app => {
  const { database } = app.dependencies;

  app.get(
    '/job-ticks',
    {
      config: { access: ['admin'] },
      schema: {
        operationId: 'listJobTicks',
        tags,
        querystring: jobTicksQuerySchema,
        response: { 200: createListSchema(jobTickSchema) },
      },
    },
    async ({ query }) => ({ items: await listJobTicks(database, query.buildingId, query.date) }),
  );

  app.get(
    '/job-ticks/days',
    {
      config: { access: ['admin'] },
      schema: {
        operationId: 'listJobDays',
        tags,
        querystring: jobDaysQuerySchema,
        response: { 200: createListSchema(jobDaySchema) },
      },
    },
    async ({ query }) => ({ items: await listJobDays(database, query.buildingId, query.month) }),
  );
};
