import { z } from 'zod';
import {
  buildingQuerySchema,
  dateSchema,
  idSchema,
  monthSchema,
  paiseSchema,
} from '../../common/schemas.ts';
import { INCOME_CATEGORIES } from '../../database/schema/income.ts';
import { DUE_KINDS, PAYMENT_METHODS } from '../../database/schema/ledger.ts';
import { expenseCategorySchema } from '../expenses/schemas.ts';
import { financesSchema } from '../finances/schemas.ts';

export const FLAT_INCOME_KINDS = [...DUE_KINDS, 'advance'] as const;
export const INCOME_KINDS = [...FLAT_INCOME_KINDS, ...INCOME_CATEGORIES] as const;
export const INCOME_METHODS = [...PAYMENT_METHODS, 'unspecified'] as const;

export const monthlyReportQuerySchema = buildingQuerySchema.extend({
  month: monthSchema,
  blockId: idSchema.optional(),
});

export const balancesSchema = z.object({
  openingBalance: paiseSchema,
  incomeAmount: paiseSchema,
  expenseAmount: paiseSchema,
  closingBalance: paiseSchema,
});

const reportCollectionSchema = z
  .object({
    paidCount: z.int(),
    partialCount: z.int(),
    pendingCount: z.int(),
    dueAmount: paiseSchema.describe("The dues of the period's last month"),
    paidAmount: paiseSchema.describe('The part of dueAmount that was paid by asOfDate'),
    outstandingAmount: paiseSchema.describe('What the flats owed on asOfDate, for any month'),
    advanceAmount: paiseSchema,
  })
  .meta({ id: 'ReportCollection' });

export const reportSummarySchema = z
  .object({
    asOfDate: dateSchema.describe('The last day of the period, or today if it has not ended'),
    ...balancesSchema.shape,
    incomeByKind: z.array(z.object({ key: z.enum(INCOME_KINDS), amount: paiseSchema })),
    incomeByMethod: z.array(z.object({ key: z.enum(INCOME_METHODS), amount: paiseSchema })),
    expensesByCategory: z.array(z.object({ key: expenseCategorySchema, amount: paiseSchema })),
    months: z
      .array(financesSchema.shape.recentMonths.element)
      .describe('Oldest first: the months of the year, or up to six that end with the month'),
    collection: reportCollectionSchema,
    correctionCount: z.int(),
  })
  .meta({
    id: 'ReportSummary',
    description: 'blockId limits collection and correctionCount. The rest is building-wide.',
  });

export type IncomeKind = (typeof INCOME_KINDS)[number];
export type IncomeMethod = (typeof INCOME_METHODS)[number];
export type ExpenseCategory = z.infer<typeof expenseCategorySchema>;
export type MonthlyReportQuery = z.infer<typeof monthlyReportQuerySchema>;
export type Balances = z.infer<typeof balancesSchema>;
export type ReportCollection = z.infer<typeof reportCollectionSchema>;
export type ReportSummary = z.infer<typeof reportSummarySchema>;
