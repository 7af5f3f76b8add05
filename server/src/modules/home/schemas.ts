import { z } from 'zod';
import { monthSchema } from '../../common/schemas.ts';
import { collectionSummarySchema, overdueSummarySchema } from '../collections/schemas.ts';
import { financesSchema } from '../finances/schemas.ts';
import { paymentSchema } from '../payments/schemas.ts';

export const adminHomeSchema = z
  .object({
    month: monthSchema,
    collection: collectionSummarySchema,
    overdue: overdueSummarySchema,
    finances: financesSchema,
    recentPayments: z.array(paymentSchema),
  })
  .meta({ id: 'AdminHome' });

export type AdminHome = z.infer<typeof adminHomeSchema>;
