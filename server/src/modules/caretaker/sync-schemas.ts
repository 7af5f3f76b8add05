import { z } from 'zod';
import { LIMITS } from '../../common/limits.ts';
import {
  errorCodeSchema,
  idSchema,
  monthSchema,
  nameSchema,
  noteSchema,
} from '../../common/schemas.ts';
import { caretakerJobSchema } from '../job-ticks/schemas.ts';
import { readingValueSchema } from '../readings/schemas.ts';
import { visitorPurposeSchema } from '../visitors/schemas.ts';

const deviceTimeSchema = z.iso.datetime({ offset: true });

const baseItemSchema = z.object({
  clientId: nameSchema,
  capturedAt: deviceTimeSchema,
  capturedAfter: deviceTimeSchema
    .optional()
    .describe("The generatedAt of the device's snapshot at capture"),
});

const syncItemSchema = z
  .discriminatedUnion('type', [
    baseItemSchema.extend({ type: z.literal('tick'), job: caretakerJobSchema }),
    baseItemSchema.extend({ type: z.literal('tick_undo'), job: caretakerJobSchema }),
    baseItemSchema.extend({
      type: z.literal('visitor'),
      flatId: idSchema,
      name: nameSchema.nullish(),
      purpose: visitorPurposeSchema,
    }),
    baseItemSchema.extend({
      type: z.literal('reading'),
      flatId: idSchema,
      month: monthSchema,
      reading: readingValueSchema,
    }),
    baseItemSchema.extend({
      type: z.literal('problem'),
      note: noteSchema,
      fileId: idSchema.nullish().describe('The photo: an id from POST /files'),
    }),
  ])
  .meta({ id: 'SyncItem' });

const invalidItemSchema = baseItemSchema
  .pick({ clientId: true })
  .describe('Any other item is rejected with validation_failed, so that it cannot block a queue');

export const syncRequestSchema = z.object({
  items: z.array(z.union([syncItemSchema, invalidItemSchema])).max(LIMITS.maxSyncItems),
  sentAt: deviceTimeSchema.optional().describe('By the same clock as capturedAt'),
});

export const syncResultSchema = z
  .object({
    clientId: z.string(),
    status: z.enum(['applied', 'duplicate', 'rejected']),
    errorCode: errorCodeSchema.optional(),
  })
  .meta({ id: 'SyncResult' });

export const syncResponseSchema = z.object({ results: z.array(syncResultSchema) });

export type SyncItem = z.infer<typeof syncItemSchema>;
export type SyncRequest = z.infer<typeof syncRequestSchema>;
export type SyncResult = z.infer<typeof syncResultSchema>;
