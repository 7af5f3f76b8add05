import { z } from 'zod';
import { LANGUAGES } from '../../common/formatting.ts';
import { LIMITS } from '../../common/limits.ts';
import { idSchema, nameSchema } from '../../common/schemas.ts';

export const languageSchema = z.enum(LANGUAGES).meta({ id: 'Language' });

/** Has no phone number, because caretakers receive it too. */
export const profileSchema = z
  .object({
    id: idSchema,
    name: z.string().nullable(),
    email: z.string().nullable(),
    showPhone: z.boolean(),
    language: languageSchema,
  })
  .meta({ id: 'Profile' });

export const profileChangesSchema = z
  .object({
    name: nameSchema,
    email: z.email().max(LIMITS.maxEmailLength).nullable(),
    showPhone: z.boolean(),
    language: languageSchema,
  })
  .partial()
  .refine(changes => Object.keys(changes).length > 0, 'Expected at least one field');

export type ProfileChanges = z.infer<typeof profileChangesSchema>;
