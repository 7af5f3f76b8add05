import { z } from 'zod';
import { LIMITS } from '../../common/limits.ts';
import { pageSizeSchema } from '../../common/pagination.ts';
import {
  buildingQuerySchema,
  dateSchema,
  errorCodeSchema,
  idSchema,
  monthSchema,
  nameSchema,
  noteSchema,
  paiseSchema,
  positiveAmountSchema,
  versionSchema,
} from '../../common/schemas.ts';
import { dateCursorSchema } from '../../database/date-cursor.ts';
import { EXPENSE_CATEGORIES } from '../../database/schema/expenses.ts';
import { REQUEST_SOURCES } from '../../database/schema/requests.ts';
import { paymentMethodSchema } from '../payments/schemas.ts';

export const expenseCategorySchema = z.enum(EXPENSE_CATEGORIES).meta({ id: 'ExpenseCategory' });

const expenseFieldsSchema = z.object({
  category: expenseCategorySchema,
  amount: positiveAmountSchema,
  date: dateSchema,
  vendorId: idSchema.nullish(),
  method: paymentMethodSchema.nullish(),
  note: noteSchema.nullish(),
});

export const newExpenseSchema = expenseFieldsSchema.extend({
  fileId: idSchema.nullish().describe('The bill: an id from POST /files'),
});

export const expenseChangesSchema = newExpenseSchema.partial().extend({ version: versionSchema });

export const expenseDeletionSchema = z.object({ version: versionSchema });

const bulkExpenseItemSchema = expenseFieldsSchema.extend({
  repeatedFromId: idSchema.optional().describe('The expense that this item repeats, at most once'),
});

export const bulkExpenseSchema = z.object({
  items: z.array(bulkExpenseItemSchema).min(1).max(LIMITS.maxBulkItems),
});

export const bulkExpenseResultSchema = z
  .object({
    status: z.enum(['recorded', 'failed']),
    expenseId: idSchema.optional(),
    errorCode: errorCodeSchema.optional(),
  })
  .meta({ id: 'BulkExpenseResult' });

export const expenseMonthQuerySchema = buildingQuerySchema.extend({ month: monthSchema });

export const expensesQuerySchema = buildingQuerySchema.extend({
  month: monthSchema.optional(),
  category: expenseCategorySchema.optional(),
  vendorId: idSchema.optional(),
  search: nameSchema
    .optional()
    .describe(
      'Part of a note or vendor name, the start of a category name, or an amount in rupees',
    ),
  state: z.enum(['active', 'deleted']).default('active').describe('deleted requires role admin'),
  cursor: dateCursorSchema.optional(),
  limit: pageSizeSchema,
});

export const expenseSchema = z
  .object({
    id: idSchema,
    category: expenseCategorySchema,
    amount: paiseSchema,
    date: dateSchema,
    vendorId: idSchema.nullable(),
    vendorName: z.string().nullable(),
    method: paymentMethodSchema.nullable(),
    note: z.string().nullable(),
    fileId: idSchema.nullable(),
    repeatedFromId: idSchema.nullable(),
    deleted: z.boolean(),
    version: versionSchema,
  })
  .meta({ id: 'Expense' });

export const expenseDetailSchema = z
  .object({
    ...expenseSchema.shape,
    request: z
      .object({ id: idSchema, title: z.string(), source: z.enum(REQUEST_SOURCES) })
      .nullable(),
  })
  .meta({ id: 'ExpenseDetail' });

const categoryTotalSchema = z
  .object({ category: expenseCategorySchema, amount: paiseSchema, expenseCount: z.int() })
  .meta({ id: 'ExpenseCategoryTotal' });

export const expenseSummarySchema = z
  .object({
    totalAmount: paiseSchema,
    expenseCount: z.int(),
    deletedCount: z.int(),
    categories: z.array(categoryTotalSchema).describe('Largest amount first'),
  })
  .meta({ id: 'ExpenseSummary' });

const repeatStatusSchema = z
  .enum(['regular', 'occasional', 'similar_recorded', 'repeated'])
  .meta({ id: 'RepeatStatus' });

export const repeatCandidateSchema = z
  .object({ expense: expenseSchema, status: repeatStatusSchema, suggestedDate: dateSchema })
  .meta({ id: 'RepeatCandidate' });

export type ExpenseCategory = z.infer<typeof expenseCategorySchema>;
export type NewExpense = z.infer<typeof newExpenseSchema>;
export type ExpenseChanges = z.infer<typeof expenseChangesSchema>;
export type BulkExpenseItem = z.infer<typeof bulkExpenseItemSchema>;
export type BulkExpenseResult = z.infer<typeof bulkExpenseResultSchema>;
export type ExpensesQuery = z.infer<typeof expensesQuerySchema>;
export type Expense = z.infer<typeof expenseSchema>;
export type ExpenseDetail = z.infer<typeof expenseDetailSchema>;
export type ExpenseSummary = z.infer<typeof expenseSummarySchema>;
export type RepeatStatus = z.infer<typeof repeatStatusSchema>;
export type RepeatCandidate = z.infer<typeof repeatCandidateSchema>;
