import { z } from 'zod';
import { LIMITS } from '../../common/limits.ts';
import {
  buildingQuerySchema,
  dateSchema,
  monthSchema,
  nameSchema,
  nonNegativeAmountSchema,
  paiseSchema,
  positiveAmountSchema,
} from '../../common/schemas.ts';
import { effectiveMonthSchema, scheduledRatesSchema } from '../rates/schemas.ts';

const upiIdSchema = nameSchema.regex(new RegExp(LIMITS.upiIdPattern), 'Expected name@provider');
const dayOfMonthSchema = z.int().min(1).max(LIMITS.maxDueDay);
const reminderIntervalSchema = z.int().min(1).max(LIMITS.maxReminderEveryDays);

export const editableSettingsSchema = z.object({
  name: nameSchema,
  upiId: upiIdSchema.nullable(),
  dueAmount: positiveAmountSchema,
  corpusOpening: nonNegativeAmountSchema,
  lateFeeEnabled: z.boolean(),
  lateFee: nonNegativeAmountSchema,
  dueDay: dayOfMonthSchema,
  reminderStartDay: dayOfMonthSchema,
  reminderEveryDays: reminderIntervalSchema,
  effectiveMonth: effectiveMonthSchema,
});

export const settingsSchema = z
  .object({
    ...editableSettingsSchema.shape,
    effectiveMonth: monthSchema.describe('The first month of dueAmount'),
    maxEffectiveMonth: monthSchema.describe('The latest month from which a new rate can apply'),
    currentDueAmount: paiseSchema.describe("The building's rate in the current month"),
    scheduledRates: scheduledRatesSchema,
    nextLateFeeDate: dateSchema.nullable(),
  })
  .meta({ id: 'Settings' });

export const settingsChangesSchema = editableSettingsSchema
  .partial()
  .refine(
    changes => !changes.effectiveMonth || changes.dueAmount !== undefined,
    'Expected dueAmount with effectiveMonth',
  );

export const scheduleQuerySchema = buildingQuerySchema.extend({
  dueDay: z.coerce.number().pipe(dayOfMonthSchema),
  reminderStartDay: z.coerce.number().pipe(dayOfMonthSchema),
  reminderEveryDays: z.coerce.number().pipe(reminderIntervalSchema),
});

export const schedulePreviewSchema = z
  .object({ month: monthSchema, dueDate: dateSchema, reminderDates: z.array(dateSchema) })
  .meta({ id: 'SchedulePreview' });

export type Settings = z.infer<typeof settingsSchema>;
export type SettingsChanges = z.infer<typeof settingsChangesSchema>;
export type ScheduleQuery = z.infer<typeof scheduleQuerySchema>;
export type SchedulePreview = z.infer<typeof schedulePreviewSchema>;
