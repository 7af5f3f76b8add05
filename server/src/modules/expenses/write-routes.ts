import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import {
  buildingQuerySchema,
  idempotencyHeadersSchema,
  idParamsSchema,
} from '../../common/schemas.ts';
import { runBuildingWrite } from '../../plugins/building-write.ts';
import { createExpensesInBulk } from './create-expenses-in-bulk.ts';
import { deleteExpense } from './delete-expense.ts';
import { createExpense } from './insert-expenses.ts';
import {
  bulkExpenseResultSchema,
  bulkExpenseSchema,
  expenseChangesSchema,
  expenseDeletionSchema,
  expenseSchema,
  newExpenseSchema,
} from './schemas.ts';
import { updateExpense } from './update-expenses.ts';

const tags = ['expenses'];

export const expenseWriteRoutes: FastifyPluginCallbackZod = app => {
  app.post(
    '/expenses',
    {
      config: { access: ['admin'] },
      schema: {
        operationId: 'createExpense',
        tags,
        querystring: buildingQuerySchema,
        headers: idempotencyHeadersSchema,
        body: newExpenseSchema,
        response: { 201: expenseSchema },
      },
    },
    async (request, reply) => {
      const expense = await runBuildingWrite(request, context =>
        createExpense(context, request.body),
      );
      return reply.code(201).send(expense);
    },
  );

  app.post(
    '/expenses/bulk',
    {
      config: { access: ['admin'] },
      schema: {
        operationId: 'createExpensesInBulk',
        tags,
        querystring: buildingQuerySchema,
        headers: idempotencyHeadersSchema,
        body: bulkExpenseSchema,
        response: { 200: z.object({ results: z.array(bulkExpenseResultSchema) }) },
      },
    },
    async request => ({
      results: await runBuildingWrite(request, context =>
        createExpensesInBulk(context, request.body.items),
      ),
    }),
  );

  app.patch(
    '/expenses/:id',
    {
      config: { access: ['admin'] },
      schema: {
        operationId: 'updateExpense',
        tags,
        params: idParamsSchema,
        querystring: buildingQuerySchema,
        headers: idempotencyHeadersSchema,
        body: expenseChangesSchema,
        response: { 200: expenseSchema },
      },
    },
    request =>
      runBuildingWrite(request, context => updateExpense(context, request.params.id, request.body)),
  );

  app.delete(
    '/expenses/:id',
    {
      config: { access: ['admin'] },
      schema: {
        operationId: 'deleteExpense',
        tags,
        params: idParamsSchema,
        querystring: buildingQuerySchema,
        headers: idempotencyHeadersSchema,
        body: expenseDeletionSchema,
        response: { 200: expenseSchema },
      },
    },
    request =>
      runBuildingWrite(request, context =>
        deleteExpense(context, request.params.id, request.body.version),
      ),
  );
};
