import { z } from 'zod';
import { pageSizeSchema } from '../../common/pagination.ts';
import {
  buildingQuerySchema,
  dateSchema,
  idSchema,
  noteSchema,
  paiseSchema,
  positiveAmountSchema,
  versionSchema,
} from '../../common/schemas.ts';
import { dateCursorSchema } from '../../database/date-cursor.ts';
import { INCOME_CATEGORIES } from '../../database/schema/income.ts';
import { paymentMethodSchema } from '../payments/schemas.ts';

export const incomeCategorySchema = z.enum(INCOME_CATEGORIES).meta({ id: 'IncomeCategory' });

export const newIncomeEntrySchema = z.object({
  category: incomeCategorySchema,
  amount: positiveAmountSchema,
  date: dateSchema,
  method: paymentMethodSchema.nullish(),
  note: noteSchema.nullish(),
});

export const incomeChangesSchema = newIncomeEntrySchema
  .partial()
  .extend({ version: versionSchema });

export const incomeDeletionSchema = z.object({ version: versionSchema });

export const incomeQuerySchema = buildingQuerySchema.extend({
  cursor: dateCursorSchema.optional(),
  limit: pageSizeSchema,
});

export const incomeEntrySchema = z
  .object({
    id: idSchema,
    category: incomeCategorySchema,
    amount: paiseSchema,
    date: dateSchema,
    method: paymentMethodSchema.nullable(),
    note: z.string().nullable(),
    deleted: z.boolean(),
    version: versionSchema,
  })
  .meta({ id: 'IncomeEntry' });

export type NewIncomeEntry = z.infer<typeof newIncomeEntrySchema>;
export type IncomeChanges = z.infer<typeof incomeChangesSchema>;
export type IncomeQuery = z.infer<typeof incomeQuerySchema>;
export type IncomeEntry = z.infer<typeof incomeEntrySchema>;
