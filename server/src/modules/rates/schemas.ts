import { z } from 'zod';
import { LIMITS } from '../../common/limits.ts';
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

export const rateScopeSchema = z.object({
  effectiveMonth: monthSchema,
  flatIds: z
    .array(idSchema)
    .min(1)
    .max(LIMITS.maxBulkItems)
    .optional()
    .describe("Omitted for the building's rate"),
});

export const proposedRateSchema = rateScopeSchema
  .extend({ amount: rateChangeSchema.shape.amount })
  .refine(rate => rate.amount !== null || rate.flatIds, 'Expected flatIds with a null amount');

export const repricingPreviewSchema = z
  .object({
    months: z.array(monthSchema).describe('The months with a repriced due, oldest first'),
    keptDueCount: z.int().describe('The dues that keep an amount set by an admin'),
  })
  .meta({ id: 'RepricingPreview' });

const scheduledRateSchema = z
  .object({ effectiveMonth: monthSchema, amount: paiseSchema.nullable() })
  .meta({ id: 'ScheduledRate' });

export const scheduledRatesSchema = z
  .array(scheduledRateSchema)
  .describe('The rates that start after the current month, earliest first');

export const flatRateSchema = z
  .object({
    flatId: idSchema,
    flatLabel: z.string(),
    blockName: z.string().nullable(),
    ownerName: z.string().nullable(),
    currentAmount: paiseSchema.describe("The flat's rate in the current month"),
    ownAmount: paiseSchema.nullable().describe("The flat's own rate in the next month"),
    scheduledRates: scheduledRatesSchema,
  })
  .meta({ id: 'FlatRate' });

export type FlatRateChanges = z.infer<typeof flatRateChangesSchema>;
export type FlatRate = z.infer<typeof flatRateSchema>;
export type RateScope = z.infer<typeof rateScopeSchema>;
export type ProposedRate = z.infer<typeof proposedRateSchema>;
export type RepricingPreview = z.infer<typeof repricingPreviewSchema>;
