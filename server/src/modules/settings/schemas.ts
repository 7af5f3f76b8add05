import { z } from 'zod';
import { LIMITS } from '../../common/limits.ts';
import { nameSchema } from '../../common/schemas.ts';

const upiIdSchema = nameSchema.regex(new RegExp(LIMITS.upiIdPattern), 'Expected name@provider');

export const settingsSchema = z
  .object({ name: z.string(), upiId: z.string().nullable() })
  .meta({ id: 'Settings' });

export const settingsChangesSchema = z
  .object({ name: nameSchema, upiId: upiIdSchema.nullable() })
  .partial();

export type Settings = z.infer<typeof settingsSchema>;
export type SettingsChanges = z.infer<typeof settingsChangesSchema>;
