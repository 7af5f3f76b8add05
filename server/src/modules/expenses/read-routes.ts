import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import { getCalendarDate } from '../../common/calendar.ts';
import { ForbiddenError, NotFoundError } from '../../common/errors.ts';
import { createPageSchema } from '../../common/pagination.ts';
import { buildingQuerySchema, createListSchema, idParamsSchema } from '../../common/schemas.ts';
import { isExpenseVisible } from './access.ts';
import { findLinkedRequest } from './find-linked-request.ts';
import { listRepeatCandidates } from './list-repeat-candidates.ts';
import { getExpense, getExpenseSummary, listExpenses } from './queries.ts';
import {
  expenseDetailSchema,
  expenseMonthQuerySchema,
  expenseSchema,
  expensesQuerySchema,
  expenseSummarySchema,
  repeatCandidateSchema,
} from './schemas.ts';

const tags = ['expenses'];

export const expenseReadRoutes: FastifyPluginCallbackZod = app => {
  const { database, clock } = app.dependencies;

  app.get(
    '/expenses',
    {
      config: { access: ['admin', 'resident'] },
      schema: {
        operationId: 'listExpenses',
        tags,
        querystring: expensesQuerySchema,
        response: { 200: createPageSchema(expenseSchema) },
      },
    },
    ({ member, query }) => {
      if (query.state === 'deleted' && member.role !== 'admin') {
        throw new ForbiddenError('Listing expenses with state deleted requires role admin');
      }
      return listExpenses(database, query);
    },
  );

  app.get(
    '/expenses/summary',
    {
      config: { access: ['admin', 'resident'] },
      schema: {
        operationId: 'getExpenseSummary',
        tags,
        querystring: expenseMonthQuerySchema,
        response: { 200: expenseSummarySchema },
      },
    },
    ({ query }) => getExpenseSummary(database, query.buildingId, query.month),
  );

  app.get(
    '/expenses/repeat-candidates',
    {
      config: { access: ['admin'] },
      schema: {
        operationId: 'listRepeatCandidates',
        tags,
        querystring: expenseMonthQuerySchema,
        response: { 200: createListSchema(repeatCandidateSchema) },
      },
    },
    async ({ query }) => ({
      items: await listRepeatCandidates(database, query, getCalendarDate(clock.getNow())),
    }),
  );

  app.get(
    '/expenses/:id',
    {
      config: { access: ['admin', 'resident'] },
      schema: {
        operationId: 'getExpense',
        tags,
        params: idParamsSchema,
        querystring: buildingQuerySchema,
        response: { 200: expenseDetailSchema },
      },
    },
    async ({ member, params }) => {
      const expense = await getExpense(database, member.buildingId, params.id);
      if (!isExpenseVisible(member, expense)) {
        throw new NotFoundError('Expense', params.id);
      }
      return { ...expense, request: await findLinkedRequest(database, member, expense.id) };
    },
  );
};
