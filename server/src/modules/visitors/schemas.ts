import { z } from 'zod';
import { pageSizeSchema, sequenceCursorSchema } from '../../common/pagination.ts';
import { buildingQuerySchema, idSchema, instantSchema } from '../../common/schemas.ts';
import { VISITOR_PURPOSES } from '../../database/schema/caretaker.ts';

export const visitorPurposeSchema = z.enum(VISITOR_PURPOSES).meta({ id: 'VisitorPurpose' });

const epochMillisecondsSchema = z
  .string()
  .regex(/^\d{1,13}$/, 'Expected the nextCursor of the previous page')
  .transform(milliseconds => new Date(Number(milliseconds)).toISOString());

export const visitorsQuerySchema = buildingQuerySchema.extend({
  cursor: z
    .string()
    .transform(cursor => cursor.split('_'))
    .pipe(z.tuple([epochMillisecondsSchema, sequenceCursorSchema]))
    .optional(),
  limit: pageSizeSchema,
});

export const visitorSchema = z
  .object({
    id: idSchema,
    flatId: idSchema,
    flatLabel: z.string(),
    name: z.string().nullable(),
    purpose: visitorPurposeSchema,
    at: instantSchema,
  })
  .meta({ id: 'Visitor' });

export type VisitorPurpose = z.infer<typeof visitorPurposeSchema>;
export type VisitorsQuery = z.infer<typeof visitorsQuerySchema>;
export type Visitor = z.infer<typeof visitorSchema>;
