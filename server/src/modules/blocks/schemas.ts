import { z } from 'zod';
import { idSchema, nameSchema } from '../../common/schemas.ts';

export const blockBodySchema = z.object({ name: nameSchema });

export const blockSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    archived: z.boolean(),
    flatCount: z.int().describe('Excludes archived flats'),
  })
  .meta({ id: 'Block' });

export type Block = z.infer<typeof blockSchema>;
