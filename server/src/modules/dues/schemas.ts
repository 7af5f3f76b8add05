import { z } from 'zod';
import { LIMITS } from '../../common/limits.ts';
import {
  buildingQuerySchema,
  dateSchema,
  idSchema,
  monthSchema,
  nonNegativeAmountSchema,
  paiseSchema,
  versionSchema,
} from '../../common/schemas.ts';
import { DUE_KINDS } from '../../database/schema/ledger.ts';

const dueKindSchema = z.enum(DUE_KINDS).meta({ id: 'DueKind' });

export const duesQuerySchema = buildingQuerySchema.extend({
  flatId: idSchema,
  month: monthSchema.optional(),
});

/** The fields from which a due's label is built. */
export const dueDescriptionSchema = z.object({
  month: monthSchema,
  kind: dueKindSchema,
  levyName: z.string().nullable(),
  waterUsage: z
    .object({
      month: monthSchema.describe('The month in which the water was used'),
      consumption: z.number().nullable().describe('Null if the building had no meters'),
    })
    .nullable(),
});

export const dueSchema = z
  .object({
    id: idSchema,
    flatId: idSchema,
    ...dueDescriptionSchema.shape,
    amount: paiseSchema,
    paidAmount: paiseSchema,
    remainingAmount: paiseSchema,
    waived: z.boolean(),
    dueDate: dateSchema,
    version: versionSchema,
  })
  .meta({ id: 'Due' });

export const dueChangesSchema = z.object({
  version: versionSchema,
  waived: z.boolean().optional(),
  amount: nonNegativeAmountSchema.optional(),
});

/** The items of a bulk write that takes each flat once. */
export function createFlatItemsSchema<Item extends z.ZodType<{ flatId: string }>>(
  itemSchema: Item,
): z.ZodArray<Item> {
  return z
    .array(itemSchema)
    .min(1)
    .max(LIMITS.maxBulkItems)
    .refine(
      items => new Set(items.map(item => item.flatId)).size === items.length,
      'Expected each flatId once',
    );
}

export const flatBalanceSchema = z
  .object({
    flatId: idSchema,
    flatLabel: z.string(),
    ownerName: z.string().nullable(),
    unpaidDues: z.array(dueSchema),
    unpaidAmount: paiseSchema,
    advanceAmount: paiseSchema,
  })
  .meta({ id: 'FlatBalance' });

export type DuesQuery = z.infer<typeof duesQuerySchema>;
export type DueDescription = z.infer<typeof dueDescriptionSchema>;
export type Due = z.infer<typeof dueSchema>;
export type FlatBalance = z.infer<typeof flatBalanceSchema>;
export type DueChanges = z.infer<typeof dueChangesSchema>;
