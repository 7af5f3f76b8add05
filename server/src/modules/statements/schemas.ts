import { z } from 'zod';
import { pageSizeSchema } from '../../common/pagination.ts';
import { buildingQuerySchema, dateSchema, idSchema, paiseSchema } from '../../common/schemas.ts';
import { DUE_KINDS, PAYMENT_KINDS } from '../../database/schema/ledger.ts';
import { dueDescriptionSchema } from '../dues/schemas.ts';
import { paymentMethodSchema } from '../payments/schemas.ts';

export const statementQuerySchema = buildingQuerySchema.extend({
  cursor: z
    .string()
    .regex(/^[\w-]{1,100}$/, 'Expected the nextCursor of the previous page')
    .optional(),
  limit: pageSizeSchema,
});

export const statementEntrySchema = z
  .object({
    ...dueDescriptionSchema.shape,
    id: idSchema.describe('The id of the due or payment; for brought_forward, of the flat'),
    kind: z.enum([...DUE_KINDS, ...PAYMENT_KINDS, 'brought_forward']),
    date: dateSchema,
    amount: paiseSchema,
    isCancelled: z.boolean().describe('A waived due or a deleted payment'),
    previousBalance: paiseSchema,
    balance: paiseSchema.describe('What the flat owes after this entry; negative for an advance'),
    method: paymentMethodSchema.nullable(),
    receiptNumber: z.int().nullable(),
  })
  .meta({ id: 'StatementEntry' });

export type StatementQuery = z.infer<typeof statementQuerySchema>;
export type StatementEntry = z.infer<typeof statementEntrySchema>;
