import { z } from 'zod';
import { LIMITS } from '../../common/limits.ts';
import { pageSizeSchema, sequenceCursorSchema } from '../../common/pagination.ts';
import {
  buildingQuerySchema,
  dateSchema,
  errorCodeSchema,
  idSchema,
  monthSchema,
  nameSchema,
  nonNegativeAmountSchema,
  noteSchema,
  paiseSchema,
  positiveAmountSchema,
  versionSchema,
} from '../../common/schemas.ts';
import { PAYMENT_METHODS } from '../../database/schema/ledger.ts';
import { dueDescriptionSchema } from '../dues/schemas.ts';

export const paymentMethodSchema = z.enum(PAYMENT_METHODS).meta({ id: 'PaymentMethod' });

const editableFieldsSchema = z.object({
  month: monthSchema,
  amount: positiveAmountSchema,
  method: paymentMethodSchema,
  paidOn: dateSchema,
  ref: nameSchema.nullish(),
  allowDuplicateRef: z.boolean().optional().describe('Confirms a ref that is already recorded'),
});

export const newPaymentSchema = editableFieldsSchema.extend({
  flatId: idSchema,
  lateFee: nonNegativeAmountSchema
    .optional()
    .describe("Sets the flat's late fee for the month; 0 waives it. It is not added to amount."),
});

export const paymentChangesSchema = editableFieldsSchema
  .partial()
  .extend({ version: versionSchema });

export const paymentDeletionSchema = z.object({ version: versionSchema, reason: noteSchema });

export const bulkPaymentSchema = z.object({
  month: monthSchema,
  method: paymentMethodSchema,
  paidOn: dateSchema,
  items: z
    .array(z.object({ flatId: idSchema, amount: positiveAmountSchema }))
    .min(1)
    .max(LIMITS.maxBulkItems),
});

export const bulkPaymentResultSchema = z
  .object({
    flatId: idSchema,
    status: z.enum(['recorded', 'failed']),
    paymentId: idSchema.optional(),
    errorCode: errorCodeSchema.optional(),
  })
  .meta({ id: 'BulkPaymentResult' });

export const paymentsQuerySchema = buildingQuerySchema.extend({
  flatId: idSchema.optional().describe('Required for a resident'),
  cursor: sequenceCursorSchema.optional(),
  limit: pageSizeSchema,
});

export const paymentSchema = z
  .object({
    id: idSchema,
    flatId: idSchema,
    flatLabel: z.string(),
    month: monthSchema,
    amount: paiseSchema,
    advanceAmount: paiseSchema,
    coveredMonths: z.array(monthSchema).describe('The months of the dues that it is allocated to'),
    method: paymentMethodSchema.nullable().describe('Null for an opening advance'),
    ref: z.string().nullable(),
    paidOn: dateSchema,
    receiptNumber: z.int().nullable().describe('Null for an opening advance'),
    deleted: z.boolean(),
    deletionReason: z.string().nullable(),
    version: versionSchema,
  })
  .meta({ id: 'Payment' });

const coveredDueSchema = z
  .object({
    dueId: idSchema,
    ...dueDescriptionSchema.shape,
    amount: paiseSchema,
  })
  .meta({ id: 'CoveredDue' });

export const paymentDetailSchema = z
  .object({
    ...paymentSchema.shape,
    method: paymentMethodSchema,
    receiptNumber: z.int(),
    coveredDues: z.array(coveredDueSchema),
  })
  .meta({ id: 'PaymentDetail' });

export const previewQuerySchema = buildingQuerySchema.extend({
  flatId: idSchema,
  month: monthSchema,
  amount: z.coerce.number().pipe(positiveAmountSchema),
  paidOn: dateSchema.optional(),
  lateFee: z.coerce.number().pipe(nonNegativeAmountSchema).optional(),
});

export const paymentPreviewSchema = z
  .object({
    clearedMonths: z.array(monthSchema),
    unpaidAmount: paiseSchema,
    advanceAmount: paiseSchema,
    waivedLateFee: paiseSchema.describe('The late fees that a payment dated paidOn cancels'),
  })
  .meta({ id: 'PaymentPreview' });

export type PaymentMethod = z.infer<typeof paymentMethodSchema>;
export type NewPayment = z.infer<typeof newPaymentSchema>;
export type PaymentChanges = z.infer<typeof paymentChangesSchema>;
export type PaymentDeletion = z.infer<typeof paymentDeletionSchema>;
export type BulkPayment = z.infer<typeof bulkPaymentSchema>;
export type BulkPaymentResult = z.infer<typeof bulkPaymentResultSchema>;
export type PaymentsQuery = z.infer<typeof paymentsQuerySchema>;
export type Payment = z.infer<typeof paymentSchema>;
export type PaymentDetail = z.infer<typeof paymentDetailSchema>;
export type CoveredDue = z.infer<typeof coveredDueSchema>;
export type PreviewQuery = z.infer<typeof previewQuerySchema>;
export type PaymentPreview = z.infer<typeof paymentPreviewSchema>;
