import { z } from 'zod';
import { pageSizeSchema, sequenceCursorSchema } from '../../common/pagination.ts';
import {
  buildingQuerySchema,
  idSchema,
  instantSchema,
  nameSchema,
  noteSchema,
  paiseSchema,
  positiveAmountSchema,
  versionSchema,
} from '../../common/schemas.ts';
import {
  REQUEST_EVENT_KINDS,
  REQUEST_SOURCES,
  REQUEST_STATES,
} from '../../database/schema/requests.ts';
import { newExpenseSchema } from '../expenses/schemas.ts';

export const requestStateSchema = z.enum(REQUEST_STATES).meta({ id: 'RequestState' });

export const newRequestSchema = z.object({
  flatId: idSchema.describe('A flat that the user owns or rents'),
  title: nameSchema,
  description: noteSchema.nullish(),
  fileId: idSchema.nullish().describe('The photo: an id from POST /files'),
});

export const requestChangesSchema = z.object({
  version: versionSchema,
  state: requestStateSchema.optional(),
  note: noteSchema.nullish(),
  vendorId: idSchema.nullish(),
  cost: positiveAmountSchema.nullish(),
  expense: newExpenseSchema
    .pick({ date: true, method: true, note: true })
    .optional()
    .describe('Records the cost as a repair expense, unless the request already has one'),
  expenseVersion: versionSchema
    .optional()
    .describe('Checked when cost or vendorId is applied to the linked expense'),
});

export const requestsQuerySchema = buildingQuerySchema.extend({
  state: z.enum(REQUEST_STATES).optional(),
  cursor: sequenceCursorSchema.optional(),
  limit: pageSizeSchema,
});

export const requestSchema = z
  .object({
    id: idSchema,
    flatId: idSchema.nullable(),
    flatLabel: z.string().nullable(),
    source: z.enum(REQUEST_SOURCES).meta({ id: 'RequestSource' }),
    raisedBy: idSchema,
    authorName: z.string().nullable(),
    title: z.string(),
    description: z.string().nullable(),
    fileId: idSchema.nullable(),
    state: requestStateSchema,
    vendor: z
      .object({ id: idSchema, name: z.string(), trade: z.string(), phone: z.string().nullable() })
      .nullable(),
    cost: paiseSchema.nullable(),
    expense: z.object({ id: idSchema, version: versionSchema }).nullable(),
    createdAt: instantSchema,
    version: versionSchema,
  })
  .meta({ id: 'MaintenanceRequest' });

const requestEventSchema = z
  .object({
    id: z.int(),
    kind: z.enum(REQUEST_EVENT_KINDS),
    state: requestStateSchema,
    note: z.string().nullable(),
    vendorName: z.string().nullable(),
    cost: paiseSchema.nullable(),
    actorName: z.string().nullable(),
    at: instantSchema,
  })
  .meta({ id: 'RequestEvent' });

export const requestDetailSchema = z
  .object({ ...requestSchema.shape, events: z.array(requestEventSchema).describe('Newest first') })
  .meta({ id: 'RequestDetail' });

export const requestCountsSchema = z
  .object({ open: z.int(), in_progress: z.int(), done: z.int(), closed: z.int() })
  .meta({ id: 'RequestCounts' });

export type RequestState = z.infer<typeof requestStateSchema>;
export type NewRequest = z.infer<typeof newRequestSchema>;
export type RequestChanges = z.infer<typeof requestChangesSchema>;
export type RequestsQuery = z.infer<typeof requestsQuerySchema>;
export type MaintenanceRequest = z.infer<typeof requestSchema>;
export type RequestEvent = z.infer<typeof requestEventSchema>;
export type NewRequestEvent = Omit<RequestEvent, 'id' | 'actorName' | 'at'>;
export type RequestDetail = z.infer<typeof requestDetailSchema>;
export type RequestCounts = z.infer<typeof requestCountsSchema>;
