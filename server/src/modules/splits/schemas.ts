import { z } from 'zod';
import { LIMITS } from '../../common/limits.ts';
import { pageSizeSchema, sequenceCursorSchema } from '../../common/pagination.ts';
import {
  buildingQuerySchema,
  idParamsSchema,
  idSchema,
  instantSchema,
  nameSchema,
  paiseSchema,
  positiveAmountSchema,
  versionSchema,
} from '../../common/schemas.ts';
import { SPLIT_METHODS } from '../../database/schema/splits.ts';

function createSharesSchema<Share extends z.ZodType<{ userId: string }>>(
  shareSchema: Share,
): z.ZodArray<Share> {
  return z
    .array(shareSchema)
    .min(1)
    .max(LIMITS.maxBulkItems)
    .refine(
      shares => new Set(shares.map(share => share.userId)).size === shares.length,
      'Expected each userId at most once',
    );
}

const equalSplitSchema = z.object({
  title: nameSchema,
  total: positiveAmountSchema,
  method: z.literal('equal'),
  shares: createSharesSchema(z.object({ userId: idSchema })),
});

const customSplitSchema = equalSplitSchema.extend({
  method: z.literal('custom'),
  shares: createSharesSchema(z.object({ userId: idSchema, amount: positiveAmountSchema })),
});

export const newSplitSchema = z.discriminatedUnion('method', [equalSplitSchema, customSplitSchema]);

export const splitReplacementSchema = z.discriminatedUnion('method', [
  equalSplitSchema.extend({ version: versionSchema }),
  customSplitSchema.extend({ version: versionSchema }),
]);

export const shareParamsSchema = idParamsSchema.extend({ userId: idSchema });
export const settlementSchema = z.object({ settled: z.boolean() });

export const splitsQuerySchema = buildingQuerySchema.extend({
  status: z
    .enum(['all', 'pending'])
    .default('all')
    .describe('pending: the member owes or is owed an amount'),
  cursor: sequenceCursorSchema.optional(),
  limit: pageSizeSchema,
});

export const equalSharesQuerySchema = buildingQuerySchema.extend({
  total: z.coerce.number().pipe(positiveAmountSchema),
  participantCount: z.coerce.number().int().min(1).max(LIMITS.maxBulkItems),
});

export const equalSharesSchema = z
  .object({ shareAmount: paiseSchema, lastShareAmount: paiseSchema })
  .meta({ id: 'EqualShares' });

export const participantSchema = z
  .object({
    userId: idSchema,
    name: z.string().nullable(),
    flatLabels: z.array(z.string()),
    hasLeft: z.boolean(),
  })
  .meta({ id: 'SplitParticipant' });

const shareSchema = z
  .object({
    ...participantSchema.shape,
    amount: paiseSchema,
    settled: z.boolean(),
    canSettle: z.boolean(),
  })
  .meta({ id: 'SplitShare' });

export const splitSchema = z
  .object({
    id: idSchema,
    title: z.string(),
    total: paiseSchema,
    method: z.enum(SPLIT_METHODS).meta({ id: 'SplitMethod' }),
    createdBy: idSchema,
    creatorName: z.string().nullable(),
    isCreator: z.boolean(),
    createdAt: instantSchema,
    myShare: z.object({ amount: paiseSchema, settled: z.boolean() }).nullable(),
    unsettledAmount: paiseSchema,
    version: versionSchema,
  })
  .meta({ id: 'Split' });

export const splitDetailSchema = z
  .object({
    ...splitSchema.shape,
    hasCreatorLeft: z.boolean(),
    isLocked: z.boolean().describe("A share other than the creator's is settled"),
    shares: z.array(shareSchema),
  })
  .meta({ id: 'SplitDetail' });

export const splitTotalsSchema = z
  .object({ payableAmount: paiseSchema, receivableAmount: paiseSchema })
  .meta({ id: 'SplitTotals' });

export type NewSplit = z.infer<typeof newSplitSchema>;
export type SplitReplacement = z.infer<typeof splitReplacementSchema>;
export type ShareParams = z.infer<typeof shareParamsSchema>;
export type Settlement = z.infer<typeof settlementSchema>;
export type SplitsQuery = z.infer<typeof splitsQuerySchema>;
export type EqualShares = z.infer<typeof equalSharesSchema>;
export type Participant = z.infer<typeof participantSchema>;
export type Share = z.infer<typeof shareSchema>;
export type ShareAmount = Pick<Share, 'userId' | 'amount'>;
export type Split = z.infer<typeof splitSchema>;
export type SplitDetail = z.infer<typeof splitDetailSchema>;
export type SplitTotals = z.infer<typeof splitTotalsSchema>;
