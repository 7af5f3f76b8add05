import { z } from 'zod';
import { idSchema } from '../../common/schemas.ts';

export const contactSchema = z
  .object({
    userId: idSchema,
    name: z.string().nullable(),
    isAdmin: z.boolean(),
    flatLabels: z.array(z.string()),
    phone: z.string().nullable().describe('Null unless the user has opted in with showPhone'),
  })
  .meta({ id: 'Contact' });

export type Contact = z.infer<typeof contactSchema>;
