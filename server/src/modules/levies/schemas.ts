import { z } from 'zod';
import { LIMITS } from '../../common/limits.ts';
import { pageSizeSchema, sequenceCursorSchema } from '../../common/pagination.ts';
import {
  buildingQuerySchema,
  dateSchema,
  idSchema,
  nameSchema,
  paiseSchema,
  positiveAmountSchema,
} from '../../common/schemas.ts';

export const newLevySchema = z
  .object({
    name: nameSchema,
    amount: positiveAmountSchema.describe('The charge per flat'),
    dueDate: dateSchema,
    blockId: idSchema.optional(),
    flatIds: z.array(idSchema).min(1).max(LIMITS.maxBulkItems).optional(),
  })
  .refine(levy => !(levy.blockId && levy.flatIds), 'Expected at most one of blockId and flatIds');

export const leviesQuerySchema = buildingQuerySchema.extend({
  cursor: sequenceCursorSchema.optional(),
  limit: pageSizeSchema,
});

export const levySchema = z
  .object({
    id: idSchema,
    name: z.string(),
    amount: paiseSchema,
    dueDate: dateSchema,
    raisedAmount: paiseSchema.describe('The sum of its unwaived dues'),
    collectedAmount: paiseSchema,
    flatCount: z.int().describe('The number of its unwaived dues'),
    paidFlatCount: z.int(),
  })
  .meta({ id: 'Levy' });

const levyFlatSchema = z
  .object({
    dueId: idSchema,
    flatId: idSchema,
    flatLabel: z.string(),
    ownerName: z.string().nullable(),
    amount: paiseSchema,
    paidAmount: paiseSchema,
    remainingAmount: paiseSchema,
    waived: z.boolean(),
  })
  .meta({ id: 'LevyFlat' });

export const levyDetailSchema = z
  .object({ ...levySchema.shape, flats: z.array(levyFlatSchema) })
  .meta({ id: 'LevyDetail' });

export type NewLevy = z.infer<typeof newLevySchema>;
export type LeviesQuery = z.infer<typeof leviesQuerySchema>;
export type Levy = z.infer<typeof levySchema>;
export type LevyFlat = z.infer<typeof levyFlatSchema>;
