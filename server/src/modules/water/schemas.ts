import { z } from 'zod';
import { pageSizeSchema, sequenceCursorSchema } from '../../common/pagination.ts';
import {
  buildingQuerySchema,
  dateSchema,
  idSchema,
  instantSchema,
  monthSchema,
  paiseSchema,
  positiveAmountSchema,
} from '../../common/schemas.ts';
import { blockReasonSchema, flatReadingSchema, meterUsageSchema } from '../readings/schemas.ts';

export const waterSettingsSchema = z.object({ hasMeters: z.boolean() });

export const waterMonthQuerySchema = buildingQuerySchema.extend({ month: monthSchema.optional() });

export const waterBillsQuerySchema = buildingQuerySchema.extend({
  cursor: sequenceCursorSchema.optional(),
  limit: pageSizeSchema,
});

export const flatSharesQuerySchema = waterBillsQuerySchema.extend({ flatId: idSchema });

export const waterCostSchema = z.object({ month: monthSchema, totalCost: positiveAmountSchema });

export const newWaterBillSchema = waterCostSchema.extend({
  previewHash: z.string(),
  /** The current month by default, or `month`. */
  billingMonth: monthSchema.optional(),
});

export const waterShareSchema = meterUsageSchema
  .extend({ flatId: idSchema, flatLabel: z.string(), amount: paiseSchema })
  .meta({ id: 'WaterShare' });

export const waterPreviewSchema = z
  .object({
    /** Empty while any flat is blocked. */
    shares: z.array(waterShareSchema.extend({ isPossibleLeak: z.boolean() })),
    blockedFlats: z.array(
      z.object({ flatId: idSchema, flatLabel: z.string(), reason: blockReasonSchema }),
    ),
    totalConsumption: z.number().nullable(),
    dueDate: dateSchema,
    previewHash: z.string(),
  })
  .meta({ id: 'WaterPreview' });

export const waterBillSchema = z
  .object({
    id: idSchema,
    month: monthSchema,
    billingMonth: monthSchema,
    dueDate: dateSchema,
    totalCost: paiseSchema,
    totalConsumption: z.number().nullable(),
    flatCount: z.int(),
    reversed: z.boolean(),
    postedAt: instantSchema,
    postedByName: z.string().nullable(),
  })
  .meta({ id: 'WaterBill' });

export const waterBillDetailSchema = waterBillSchema
  .extend({ shares: z.array(waterShareSchema) })
  .meta({ id: 'WaterBillDetail' });

export const flatWaterShareSchema = meterUsageSchema
  .extend({
    amount: paiseSchema,
    bill: waterBillSchema.omit({ postedByName: true }),
    /** The due's present state: an admin may have changed or waived it since posting. */
    due: z
      .object({ amount: paiseSchema, remainingAmount: paiseSchema, waived: z.boolean() })
      .nullable(),
  })
  .meta({ id: 'FlatWaterShare' });

export const waterMonthSchema = waterSettingsSchema
  .extend({
    month: monthSchema,
    expenseAmount: paiseSchema,
    expenseCount: z.int(),
    bill: waterBillSchema.nullable(),
    flats: z.array(flatReadingSchema),
  })
  .meta({ id: 'WaterMonth' });

export type WaterMonthQuery = z.infer<typeof waterMonthQuerySchema>;
export type WaterBillsQuery = z.infer<typeof waterBillsQuerySchema>;
export type FlatSharesQuery = z.infer<typeof flatSharesQuerySchema>;
export type WaterCost = z.infer<typeof waterCostSchema>;
export type NewWaterBill = z.infer<typeof newWaterBillSchema>;
export type WaterPreview = z.infer<typeof waterPreviewSchema>;
export type WaterBill = z.infer<typeof waterBillSchema>;
export type WaterBillDetail = z.infer<typeof waterBillDetailSchema>;
export type FlatWaterShare = z.infer<typeof flatWaterShareSchema>;
export type WaterMonth = z.infer<typeof waterMonthSchema>;
