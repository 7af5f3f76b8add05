import { z } from 'zod';
import {
  idSchema,
  monthSchema,
  nonNegativeAmountSchema,
  paiseSchema,
} from '../../common/schemas.ts';
import { createFlatItemsSchema } from '../dues/schemas.ts';

export const effectiveMonthSchema = monthSchema
  .optional()
  .describe('Defaults to next month. An earlier month reprices the dues issued since.');

const rateChangeSchema = z.object({
  flatId: idSchema,
  amount: nonNegativeAmountSchema
    .nullable()
    .describe("Null returns the flat to the building's rate"),
});

export const flatRateChangesSchema = z.object({
  effectiveMonth: effectiveMonthSchema,
  items: createFlatItemsSchema(rateChangeSchema),
});

export const flatRateSchema = z
  .object({
    flatId: idSchema,
    flatLabel: z.string(),
    blockName: z.string().nullable(),
    ownerName: z.string().nullable(),
    currentAmount: paiseSchema.describe("The flat's rate in the current month"),
    ownAmount: paiseSchema.nullable().describe("The flat's latest own rate"),
    effectiveMonth: monthSchema.nullable().describe('The first month of ownAmount'),
  })
  .meta({ id: 'FlatRate' });

export type FlatRateChanges = z.infer<typeof flatRateChangesSchema>;
export type FlatRate = z.infer<typeof flatRateSchema>;
