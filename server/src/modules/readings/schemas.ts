import { z } from 'zod';
import { LIMITS } from '../../common/limits.ts';
import { errorCodeSchema, idSchema, monthSchema } from '../../common/schemas.ts';
import { BLOCK_REASONS, roundUnits } from './consumption.ts';

export const readingValueSchema = z
  .number()
  .min(0)
  .max(LIMITS.maxMeterReading)
  .refine(value => roundUnits(value) === value, 'Expected at most 3 decimals');

export const blockReasonSchema = z.enum(BLOCK_REASONS).meta({ id: 'WaterBlockReason' });

export const meterUsageSchema = z.object({
  previousReading: z.number().nullable(),
  reading: z.number().nullable(),
  oldMeterFinal: z.number().nullable(),
  newMeterFirst: z.number().nullable(),
  consumption: z.number().nullable(),
});

export const flatReadingSchema = meterUsageSchema
  .extend({
    flatId: idSchema,
    flatLabel: z.string(),
    blockId: idSchema.nullable(),
    blockName: z.string().nullable(),
    number: z.string(),
    archived: z.boolean(),
    usualConsumption: z.number().nullable(),
    isPossibleLeak: z.boolean(),
    blockReason: blockReasonSchema.nullable(),
    isFrozen: z.boolean(),
    isPreviousFrozen: z.boolean(),
  })
  .meta({ id: 'FlatReading' });

const meterReplacementSchema = z.object({
  oldMeterFinal: readingValueSchema,
  newMeterFirst: readingValueSchema,
});

/** An omitted field keeps its stored value, and null removes it. */
export const readingCorrectionSchema = z.object({
  flatId: idSchema,
  month: monthSchema,
  reading: readingValueSchema.nullable().optional(),
  previousReading: readingValueSchema.nullable().optional(),
  replacement: meterReplacementSchema.nullable().optional(),
});

export const bulkReadingsSchema = z.object({
  month: monthSchema,
  items: z
    .array(z.object({ flatId: idSchema, reading: readingValueSchema }))
    .min(1)
    .max(LIMITS.maxBulkItems),
});

export const readingResultSchema = z.object({
  flatId: idSchema,
  status: z.enum(['saved', 'failed']),
  errorCode: errorCodeSchema.optional(),
});

export type MeterUsage = z.infer<typeof meterUsageSchema>;
export type FlatReading = z.infer<typeof flatReadingSchema>;
export type MeterReplacement = z.infer<typeof meterReplacementSchema>;
export type ReadingCorrection = z.infer<typeof readingCorrectionSchema>;
export type ReadingResult = z.infer<typeof readingResultSchema>;
