import { z } from 'zod';
import {
  buildingQuerySchema,
  dateSchema,
  idSchema,
  monthSchema,
  paiseSchema,
} from '../../common/schemas.ts';
import { paymentMethodSchema } from '../payments/schemas.ts';

const paymentStatusSchema = z.enum(['paid', 'partial', 'pending']).meta({ id: 'PaymentStatus' });

export const collectionsQuerySchema = buildingQuerySchema.extend({
  month: monthSchema,
  blockId: idSchema.optional(),
});

export const flatCollectionSchema = z
  .object({
    flatId: idSchema,
    flatLabel: z.string(),
    blockName: z.string().nullable(),
    ownerName: z.string().nullable(),
    status: paymentStatusSchema,
    totalDueAmount: paiseSchema,
    paidAmount: paiseSchema,
    remainingAmount: paiseSchema,
    arrearsAmount: paiseSchema.describe('Unpaid dues of earlier months'),
    lastPaymentMethod: paymentMethodSchema.nullable(),
    lastPaidOn: dateSchema.nullable(),
  })
  .meta({ id: 'FlatCollection' });

export const collectionSummarySchema = z
  .object({
    collectedAmount: paiseSchema,
    pendingAmount: paiseSchema,
    flatCount: z.int(),
    paidFlatCount: z.int(),
  })
  .meta({ id: 'CollectionSummary' });

export const overdueSummarySchema = z
  .object({ flatCount: z.int(), amount: paiseSchema, oldestMonth: monthSchema.nullable() })
  .meta({ id: 'OverdueSummary' });

export type PaymentStatus = z.infer<typeof paymentStatusSchema>;
export type CollectionsQuery = z.infer<typeof collectionsQuerySchema>;
export type FlatCollection = z.infer<typeof flatCollectionSchema>;
export type CollectionSummary = z.infer<typeof collectionSummarySchema>;
export type OverdueSummary = z.infer<typeof overdueSummarySchema>;
