import { z } from 'zod';
import { LIMITS } from '../../common/limits.ts';
import { errorCodeSchema, idSchema } from '../../common/schemas.ts';

export const newRemindersSchema = z.object({
  flatIds: z.array(idSchema).min(1).max(LIMITS.maxBulkItems),
});

export const reminderResultSchema = z
  .object({
    flatId: idSchema,
    status: z.enum(['reminded', 'failed']),
    errorCode: errorCodeSchema.optional(),
  })
  .meta({ id: 'ReminderResult' });

export type ReminderResult = z.infer<typeof reminderResultSchema>;
