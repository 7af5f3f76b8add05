import { z } from 'zod';
import { dateSchema, idSchema, paiseSchema } from '../../common/schemas.ts';

export const unpaidFlatSchema = z
  .object({
    flatId: idSchema,
    flatLabel: z.string(),
    ownerName: z.string().nullable(),
    unpaidAmount: paiseSchema,
    overdueAmount: paiseSchema.describe('The part of unpaidAmount that is past its due date'),
    oldestDueDate: dateSchema,
    overdueDayCount: z.int(),
    hasResident: z.boolean().describe('An owner or tenant has joined'),
    isCoveredByClaims: z.boolean().describe('Pending claims add up to unpaidAmount or more'),
  })
  .meta({ id: 'UnpaidFlat' });

export type UnpaidFlat = z.infer<typeof unpaidFlatSchema>;
