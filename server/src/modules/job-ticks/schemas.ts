import { z } from 'zod';
import {
  buildingQuerySchema,
  dateSchema,
  idSchema,
  instantSchema,
  monthSchema,
} from '../../common/schemas.ts';
import { CARETAKER_JOBS } from '../../database/schema/caretaker.ts';

export const caretakerJobSchema = z.enum(CARETAKER_JOBS).meta({ id: 'CaretakerJob' });

export const jobTicksQuerySchema = buildingQuerySchema.extend({ date: dateSchema });
export const jobDaysQuerySchema = buildingQuerySchema.extend({ month: monthSchema });

export const jobTickSchema = z
  .object({
    job: caretakerJobSchema,
    date: dateSchema,
    byUser: idSchema,
    byUserName: z.string().nullable(),
    at: instantSchema,
  })
  .meta({ id: 'JobTick' });

export const jobDaySchema = z
  .object({ date: dateSchema, jobCount: z.int().describe('Distinct jobs that have a tick') })
  .meta({ id: 'JobDay' });

export type CaretakerJob = z.infer<typeof caretakerJobSchema>;
export type JobTick = z.infer<typeof jobTickSchema>;
export type JobDay = z.infer<typeof jobDaySchema>;
