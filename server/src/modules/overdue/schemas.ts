import { z } from 'zod';
import { dateSchema, idSchema, paiseSchema } from '../../common/schemas.ts';

export const unpaidFlatSchema = z
  .object({
    flatId: idSchema,
    flatLabel: z.string(),
    ownerName: z.string().nullable(),
    unpaidAmount: paiseSchema.describe('Excludes dues whose date is in a later month'),
    prepaidAmount: paiseSchema.describe('Paid toward dues whose date is in a later month'),
    overdueAmount: paiseSchema.describe('The part of unpaidAmount that is past its due date'),
    oldestDueDate: dateSchema,
    overdueDayCount: z.int(),
    hasResident: z.boolean().describe('An owner or tenant has joined'),
    isCoveredByClaims: z.boolean().describe('Pending claims cover unpaidAmount less prepaidAmount'),
  })
  .meta({ id: 'UnpaidFlat' });

export type UnpaidFlat = z.infer<typeof unpaidFlatSchema>;
