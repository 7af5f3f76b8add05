import { z } from 'zod';
import {
  buildingQuerySchema,
  dateSchema,
  idSchema,
  monthSchema,
  paiseSchema,
  versionSchema,
} from '../../common/schemas.ts';
import { DUE_KINDS } from '../../database/schema/ledger.ts';

export const dueKindSchema = z.enum(DUE_KINDS).meta({ id: 'DueKind' });

export const duesQuerySchema = buildingQuerySchema.extend({
  flatId: idSchema,
  month: monthSchema.optional(),
});

export const dueSchema = z
  .object({
    id: idSchema,
    flatId: idSchema,
    month: monthSchema,
    kind: dueKindSchema,
    amount: paiseSchema,
    paidAmount: paiseSchema,
    remainingAmount: paiseSchema,
    waived: z.boolean(),
    dueDate: dateSchema,
    version: versionSchema,
  })
  .meta({ id: 'Due' });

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
export type Due = z.infer<typeof dueSchema>;
export type FlatBalance = z.infer<typeof flatBalanceSchema>;
