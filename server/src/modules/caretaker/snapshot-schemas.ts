import { z } from 'zod';
import { idSchema, instantSchema, monthSchema } from '../../common/schemas.ts';
import { caretakerJobSchema } from '../job-ticks/schemas.ts';
import { requestStateSchema } from '../requests/schemas.ts';
import { visitorPurposeSchema } from '../visitors/schemas.ts';

const caretakerFlatSchema = z
  .object({
    id: idSchema,
    label: z.string(),
    blockName: z.string().nullable(),
    startMonth: monthSchema,
    readings: z.record(z.string(), z.number()).describe('By month, for the last three months'),
    usualConsumption: z.number().nullable(),
  })
  .meta({ id: 'CaretakerFlat' });

const caretakerVisitorSchema = z
  .object({
    id: idSchema,
    flatLabel: z.string(),
    name: z.string().nullable(),
    purpose: visitorPurposeSchema,
    at: instantSchema,
  })
  .meta({ id: 'CaretakerVisitor' });

const caretakerProblemSchema = z
  .object({
    id: idSchema,
    title: z.string().describe("The start of the caretaker's own note"),
    state: requestStateSchema,
    createdAt: instantSchema,
  })
  .meta({ id: 'CaretakerProblem' });

/** Shares no object schema with other roles, so that a field added there never reaches a caretaker. */
export const caretakerSnapshotSchema = z
  .object({
    generatedAt: instantSchema,
    doneJobs: z.array(caretakerJobSchema).describe("The caretaker's own ticks of today"),
    visitors: z.array(caretakerVisitorSchema).describe("Today's, newest first"),
    recentVisitors: z.array(z.object({ name: z.string(), purpose: visitorPurposeSchema })),
    flats: z.array(caretakerFlatSchema),
    hasMeters: z.boolean(),
    postedMonths: z.array(monthSchema).describe('Of this month and the previous one'),
    problems: z.array(caretakerProblemSchema).describe("The caretaker's own, newest first"),
  })
  .meta({ id: 'CaretakerSnapshot' });

export type CaretakerFlat = z.infer<typeof caretakerFlatSchema>;
export type CaretakerProblem = z.infer<typeof caretakerProblemSchema>;
export type CaretakerSnapshot = z.infer<typeof caretakerSnapshotSchema>;
