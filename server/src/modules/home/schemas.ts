import { z } from 'zod';
import { dateSchema, idSchema, monthSchema, paiseSchema } from '../../common/schemas.ts';
import { setupProgressSchema } from '../buildings/schemas.ts';
import { claimSchema, pendingClaimSummarySchema } from '../claims/schemas.ts';
import { collectionSummarySchema, overdueSummarySchema } from '../collections/schemas.ts';
import { endingContractSchema } from '../contracts/schemas.ts';
import { dueSchema } from '../dues/schemas.ts';
import { financesSchema } from '../finances/schemas.ts';
import { paymentSchema } from '../payments/schemas.ts';

export const adminHomeSchema = z
  .object({
    month: monthSchema,
    collection: collectionSummarySchema,
    overdue: overdueSummarySchema,
    finances: financesSchema,
    recentPayments: z.array(paymentSchema),
    pendingClaims: pendingClaimSummarySchema,
    endingContracts: z.array(endingContractSchema),
    hasUpiId: z.boolean(),
    setup: setupProgressSchema.nullable().describe('Null unless a new building has steps left'),
  })
  .meta({ id: 'AdminHome' });

const residentClaimSchema = z
  .object({ ...claimSchema.shape, canWithdraw: z.boolean() })
  .meta({ id: 'ResidentClaim' });

const residentFlatSchema = z
  .object({
    flatId: idSchema,
    flatLabel: z.string(),
    flatNumber: z.string(),
    unpaidDues: z.array(dueSchema),
    unpaidAmount: paiseSchema,
    payableAmount: paiseSchema.describe('The part of unpaidAmount that no pending claim covers'),
    advanceAmount: paiseSchema,
    dueDate: dateSchema.nullable().describe('The earliest due date of unpaidDues'),
    claims: z.array(residentClaimSchema).describe('Pending and recently rejected claims'),
    recentPayments: z.array(paymentSchema),
  })
  .meta({ id: 'ResidentFlat' });

export const residentHomeSchema = z
  .object({
    upiId: z.string().nullable(),
    flats: z.array(residentFlatSchema),
    finances: financesSchema,
  })
  .meta({ id: 'ResidentHome' });

export type ResidentFlat = z.infer<typeof residentFlatSchema>;
export type ResidentHome = z.infer<typeof residentHomeSchema>;
export type AdminHome = z.infer<typeof adminHomeSchema>;
