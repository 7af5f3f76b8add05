import { z } from 'zod';
import { LIMITS } from '../../common/limits.ts';
import { idSchema } from '../../common/schemas.ts';
import { createFlatItemsSchema } from '../dues/schemas.ts';

const openingBalanceSchema = z.object({
  flatId: idSchema,
  amount: z
    .int()
    .min(-LIMITS.maxAmount)
    .max(LIMITS.maxAmount)
    .describe('Positive for arrears, negative for an advance, 0 for neither'),
});

export const openingBalanceChangesSchema = z.object({
  items: createFlatItemsSchema(openingBalanceSchema),
});

export const flatOpeningBalanceSchema = z
  .object({
    ...openingBalanceSchema.shape,
    flatLabel: z.string(),
    blockName: z.string().nullable(),
    ownerName: z.string().nullable(),
  })
  .meta({ id: 'FlatOpeningBalance' });

export type OpeningBalance = z.infer<typeof openingBalanceSchema>;
export type FlatOpeningBalance = z.infer<typeof flatOpeningBalanceSchema>;
