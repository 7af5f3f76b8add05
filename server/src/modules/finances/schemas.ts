import { z } from 'zod';
import { buildingQuerySchema, monthSchema, paiseSchema } from '../../common/schemas.ts';

export const financesQuerySchema = buildingQuerySchema.extend({ month: monthSchema.optional() });

const monthTotalsSchema = z
  .object({ month: monthSchema, incomeAmount: paiseSchema, expenseAmount: paiseSchema })
  .meta({ id: 'MonthTotals' });

export const financesSchema = z
  .object({
    ...monthTotalsSchema.shape,
    corpusBalance: paiseSchema.describe('The current balance, whichever month is requested'),
    closingBalance: paiseSchema.describe('The balance at the end of the requested month'),
    recentMonths: z.array(monthTotalsSchema).describe('Six months, ending with the requested one'),
  })
  .meta({ id: 'Finances' });

export type MonthTotals = z.infer<typeof monthTotalsSchema>;
export type Finances = z.infer<typeof financesSchema>;
