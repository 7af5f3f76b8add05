import { z } from 'zod';
import { pageSizeSchema, sequenceCursorSchema } from '../../common/pagination.ts';
import {
  buildingQuerySchema,
  dateSchema,
  idSchema,
  instantSchema,
  paiseSchema,
} from '../../common/schemas.ts';
import { balancesSchema } from '../reports/schemas.ts';

export const newHandoverSchema = z.object({
  toUserId: idSchema,
  booksVersion: z
    .int()
    .min(0)
    .optional()
    .describe('From the reviewed summary. An outdated value returns 409.'),
});

export const createdHandoverSchema = z.object({
  id: idSchema,
  reportFileId: idSchema,
  createdAt: instantSchema,
});

export const handoversQuerySchema = buildingQuerySchema.extend({
  cursor: sequenceCursorSchema.optional(),
  limit: pageSizeSchema,
});

export const handoverSchema = z
  .object({
    id: idSchema,
    fromUserName: z.string().nullable(),
    toUserName: z.string().nullable(),
    createdAt: instantSchema,
    reportFileId: idSchema.nullable().describe('Null unless the caller is an admin or a party'),
  })
  .meta({ id: 'Handover' });

export const handoverSummarySchema = z
  .object({
    sinceDate: dateSchema.describe('The date of the previous handover, or the start of the books'),
    ...balancesSchema.shape,
    arrearsAmount: paiseSchema.describe('All that flats owe, the current month included'),
    advanceAmount: paiseSchema,
    pendingClaimCount: z.int(),
    openRequestCount: z.int(),
    contractCount: z.int(),
    vendorCount: z.int(),
    transactionCount: z.int(),
    changeCount: z.int(),
    booksVersion: z.int().describe('Increases with every audited write'),
  })
  .meta({ id: 'HandoverSummary' });

export type NewHandover = z.infer<typeof newHandoverSchema>;
export type CreatedHandover = z.infer<typeof createdHandoverSchema>;
export type HandoversQuery = z.infer<typeof handoversQuerySchema>;
export type Handover = z.infer<typeof handoverSchema>;
export type HandoverSummary = z.infer<typeof handoverSummarySchema>;
