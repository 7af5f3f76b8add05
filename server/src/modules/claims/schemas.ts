import { z } from 'zod';
import { LIMITS } from '../../common/limits.ts';
import { pageSizeSchema, sequenceCursorSchema } from '../../common/pagination.ts';
import {
  buildingQuerySchema,
  dateSchema,
  errorCodeSchema,
  idSchema,
  instantSchema,
  monthSchema,
  nameSchema,
  noteSchema,
  paiseSchema,
  positiveAmountSchema,
} from '../../common/schemas.ts';
import { CLAIM_STATES } from '../../database/schema/claims.ts';

export const newClaimSchema = z.object({
  flatId: idSchema,
  month: monthSchema,
  amount: positiveAmountSchema,
  ref: nameSchema.nullish(),
  paidOn: dateSchema.optional().describe('Defaults to today'),
});

export const claimsQuerySchema = buildingQuerySchema.extend({
  flatId: idSchema.optional().describe('Required for a resident'),
  state: z.enum(['pending', 'resolved']).optional(),
  cursor: sequenceCursorSchema.optional(),
  limit: pageSizeSchema,
});

export const claimSchema = z
  .object({
    id: idSchema,
    flatId: idSchema,
    flatLabel: z.string(),
    userId: idSchema,
    userName: z.string().nullable(),
    month: monthSchema,
    amount: paiseSchema,
    ref: z.string().nullable(),
    paidOn: dateSchema,
    state: z.enum(CLAIM_STATES).meta({ id: 'ClaimState' }),
    paymentId: idSchema.nullable(),
    rejectionReason: z.string().nullable(),
    createdAt: instantSchema,
    resolvedAt: instantSchema.nullable(),
  })
  .meta({ id: 'Claim' });

export const pendingClaimSchema = z
  .object({
    ...claimSchema.shape,
    isPaidSince: z.boolean().describe('A payment of the flat was recorded after the claim'),
    isRefRecorded: z.boolean().describe('The ref is on a payment of the flat, so confirming fails'),
    matchingReceiptNumber: z
      .int()
      .nullable()
      .describe('A payment of the same flat and amount, dated within 3 days'),
    isPossibleDuplicate: z
      .boolean()
      .describe('Another pending claim of the flat may be for the same dues'),
    canCancelLateFee: z.boolean().describe('It is backdated, and confirming waives a late fee'),
  })
  .meta({ id: 'PendingClaim' });

export const pendingClaimSummarySchema = z
  .object({ claimCount: z.int(), amount: paiseSchema })
  .meta({ id: 'PendingClaimSummary' });

export const claimSelectionSchema = z.object({
  claimIds: z.array(idSchema).min(1).max(LIMITS.maxBulkItems),
});

export const claimRejectionSchema = claimSelectionSchema.extend({ reason: noteSchema.nullish() });

const claimResultSchema = z
  .object({
    claimId: idSchema,
    status: z.enum(['confirmed', 'rejected', 'failed']),
    paymentId: idSchema.optional(),
    errorCode: errorCodeSchema.optional(),
  })
  .meta({ id: 'ClaimResult' });

export const claimResultsSchema = z.object({
  results: z.array(claimResultSchema).describe('In the order of claimIds'),
});

export type NewClaim = z.infer<typeof newClaimSchema>;
export type ClaimsQuery = z.infer<typeof claimsQuerySchema>;
export type Claim = z.infer<typeof claimSchema>;
export type PendingClaim = z.infer<typeof pendingClaimSchema>;
export type PendingClaimSummary = z.infer<typeof pendingClaimSummarySchema>;
export type ClaimRejection = z.infer<typeof claimRejectionSchema>;
export type ClaimResult = z.infer<typeof claimResultSchema>;
