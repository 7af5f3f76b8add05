import { z } from 'zod';
import { LIMITS } from '../../../common/limits.ts';
import {
  dateSchema,
  errorCodeSchema,
  idSchema,
  nameSchema,
  noteSchema,
  paiseSchema,
} from '../../../common/schemas.ts';
import { expenseCategorySchema } from '../../expenses/schemas.ts';
import { flatSchema } from '../../flats/schemas.ts';
import { incomeCategorySchema } from '../../income/schemas.ts';
import { paymentMethodSchema } from '../../payments/schemas.ts';

const MATCH_REASONS = [
  // Recorded
  'confirmed_before',
  'ignored_before',
  'before_start_month',
  'payment_reference',
  'payment_details',
  'expense_details',
  'income_details',

  // Suggested
  'claim_reference',
  'claim_details',
  'flat_in_remark',
  'known_payer',
  'owner_name',
  'category_keyword',

  // Unmatched
  'several_flats',
  'similar_payment',
  'similar_record',
  'reversed',
  'amount_differs',
  'record_deleted',
  'future_date',
  'cash_deposit',
  'cash_withdrawal',
  'unknown_payer',
  'unknown_expense',
] as const;

const fingerprintSchema = z.hash('sha256');

const transactionSchema = z.object({
  date: dateSchema,
  amount: z.int().min(-LIMITS.maxAmount).max(LIMITS.maxAmount).describe('Negative for a debit'),
  method: paymentMethodSchema,
  ref: nameSchema.nullable(),
  description: noteSchema.or(z.literal('')),
  fingerprint: fingerprintSchema.describe('Unique in a statement, and equal in overlapping ones'),
  balanceFingerprint: fingerprintSchema.nullable(),
});

const decisionSchema = z
  .discriminatedUnion('type', [
    z.object({ type: z.literal('payment'), flatId: idSchema }),
    z.object({ type: z.literal('income'), category: incomeCategorySchema }),
    z.object({ type: z.literal('expense'), category: expenseCategorySchema }),
    z.object({ type: z.literal('ignore') }),
  ])
  .meta({ id: 'BankDecision' });

const matchSchema = z.object({
  status: z.enum(['suggested', 'unmatched', 'recorded']),
  reason: z.enum(MATCH_REASONS),
  suggestedMatch: decisionSchema.nullable(),
  flatLabels: z.array(z.string()).describe('The flats that the reason refers to'),
  matchedRecordId: idSchema
    .nullable()
    .describe('The matching record, if it was not created from a statement'),
  similarRecordDate: dateSchema.nullable().describe('For similar_payment and similar_record'),
});

const statementRowSchema = z
  .object({ rowNumber: z.int(), ...transactionSchema.shape, ...matchSchema.shape })
  .meta({ id: 'BankStatementRow' });

const balanceMismatchSchema = z.object({
  rowNumber: z.int(),
  expectedBalance: paiseSchema,
  statedBalance: paiseSchema,
});

export const statementPreviewSchema = z
  .object({
    rows: z.array(statementRowSchema).describe('Oldest first'),
    flats: z
      .array(flatSchema.pick({ id: true, label: true, ownerName: true }))
      .describe('The flats that a credit can be assigned to'),
    creditAmount: paiseSchema,
    debitAmount: paiseSchema,
    closingBalance: paiseSchema.nullable(),
    balanceMismatch: balanceMismatchSchema
      .nullable()
      .describe('The first row whose balance disagrees'),
    unreadSheets: z.array(z.string()),
  })
  .meta({ id: 'BankStatementPreview' });

const confirmationItemSchema = transactionSchema
  .extend({
    decision: decisionSchema,
    allowSimilarPayment: z.boolean().optional().describe('Overrides statement_similar_payment'),
  })
  .refine(
    ({ amount, decision }) =>
      decision.type === 'ignore' || (decision.type === 'expense' ? amount < 0 : amount > 0),
    'Expected a negative amount for an expense, and a positive amount for a payment or income',
  );

export const confirmationSchema = z.object({
  items: z.array(confirmationItemSchema).min(1).max(LIMITS.maxBulkItems),
  matchedRecordIds: z
    .array(idSchema)
    .max(LIMITS.maxImportRows)
    .describe('Every matchedRecordId of the preview. No item is linked to one of these records.'),
});

const confirmationResultSchema = z
  .object({
    fingerprint: z.string(),
    status: z.enum(['recorded', 'already_recorded', 'ignored', 'failed']),
    errorCode: errorCodeSchema.optional(),
  })
  .meta({ id: 'BankConfirmationResult' });

export const confirmationResultsSchema = z.object({ results: z.array(confirmationResultSchema) });

export type BankTransaction = z.infer<typeof transactionSchema>;
export type NumberedTransaction = BankTransaction & { rowNumber: number };
export type Decision = z.infer<typeof decisionSchema>;
export type Match = z.infer<typeof matchSchema>;
export type StatementRow = z.infer<typeof statementRowSchema>;
export type BalanceMismatch = z.infer<typeof balanceMismatchSchema>;
export type StatementPreview = z.infer<typeof statementPreviewSchema>;
export type ConfirmationItem = z.infer<typeof confirmationItemSchema>;
export type Confirmation = z.infer<typeof confirmationSchema>;
export type ConfirmationResult = z.infer<typeof confirmationResultSchema>;
