import { z } from 'zod';
import { LIMITS } from '../../common/limits.ts';
import {
  dateSchema,
  idSchema,
  nameSchema,
  noteSchema,
  paiseSchema,
  positiveAmountSchema,
  versionSchema,
} from '../../common/schemas.ts';

const contractFieldsSchema = z.object({
  title: nameSchema,
  vendorId: idSchema.nullish(),
  amount: positiveAmountSchema.nullish(),
  startDate: dateSchema,
  endDate: dateSchema,
  remindDaysBefore: z.int().min(0).max(LIMITS.maxRemindDaysBefore),
  note: noteSchema.nullish(),
  fileId: idSchema.nullish().describe('An id from POST /files'),
});

export const newContractSchema = contractFieldsSchema.extend({
  renewedContractId: idSchema.optional().describe('The contract that this one succeeds'),
});

export const contractChangesSchema = contractFieldsSchema
  .partial()
  .extend({ version: versionSchema });

export const contractDeletionSchema = z.object({ version: versionSchema });

const contractStatusSchema = z
  .enum(['active', 'ending', 'ended', 'renewed'])
  .meta({ id: 'ContractStatus' });

export const endingContractSchema = z
  .object({
    id: idSchema,
    title: z.string(),
    endDate: dateSchema,
    remainingDayCount: z.int().describe('0 on endDate, and negative after it'),
  })
  .meta({ id: 'EndingContract' });

export const contractSchema = z
  .object({
    ...endingContractSchema.shape,
    status: contractStatusSchema,
    vendorId: idSchema.nullable(),
    vendorName: z.string().nullable(),
    amount: paiseSchema.nullable(),
    startDate: dateSchema,
    remindDaysBefore: z.int(),
    pendingReminderDate: dateSchema.nullable(),
    note: z.string().nullable(),
    fileId: idSchema.nullable(),
    renewalId: idSchema.nullable(),
    version: versionSchema,
  })
  .meta({ id: 'Contract' });

export type NewContract = z.infer<typeof newContractSchema>;
export type ContractChanges = z.infer<typeof contractChangesSchema>;
export type ContractStatus = z.infer<typeof contractStatusSchema>;
export type EndingContract = z.infer<typeof endingContractSchema>;
export type Contract = z.infer<typeof contractSchema>;
