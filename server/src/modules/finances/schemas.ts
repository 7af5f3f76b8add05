import { z } from 'zod';
import { buildingQuerySchema, monthSchema, paiseSchema } from '../../common/schemas.ts';

export const financesQuerySchema = buildingQuerySchema.extend({ month: monthSchema.optional() });

/** `month` can precede the requested month, and so the range of `monthSchema`. */
const monthTotalsSchema = z
  .object({ month: z.string(), incomeAmount: paiseSchema, expenseAmount: paiseSchema })
  .meta({ id: 'MonthTotals' });

export const financesSchema = z
  .object({
    ...monthTotalsSchema.shape,
    corpusBalance: paiseSchema.describe('The current balance, whichever month is requested'),
    closingBalance: paiseSchema.describe('The balance at the end of the requested month'),
    recentMonths: z.array(monthTotalsSchema).describe('Six months, ending with the requested one'),
  })
  .meta({ id: 'Finances' });

export const yearlyFinancesQuerySchema = buildingQuerySchema.extend({
  year: z.coerce.number().int().min(1900).max(2098).describe('2026 is April 2026 to March 2027'),
});

const monthBalanceSchema = z
  .object({ ...monthTotalsSchema.shape, closingBalance: paiseSchema })
  .meta({ id: 'MonthBalance' });

export const yearlyFinancesSchema = z
  .object({
    openingBalance: paiseSchema,
    incomeAmount: paiseSchema,
    expenseAmount: paiseSchema,
    closingBalance: paiseSchema,
    months: z
      .array(monthBalanceSchema)
      .describe('Newest first, within the start month and the current month'),
  })
  .meta({ id: 'YearlyFinances' });

export type YearlyFinancesQuery = z.infer<typeof yearlyFinancesQuerySchema>;
export type YearlyFinances = z.infer<typeof yearlyFinancesSchema>;
export type MonthTotals = z.infer<typeof monthTotalsSchema>;
export type Finances = z.infer<typeof financesSchema>;
