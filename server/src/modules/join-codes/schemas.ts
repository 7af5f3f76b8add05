import { z } from 'zod';
import { LIMITS } from '../../common/limits.ts';
import { idSchema, instantSchema, phoneSchema } from '../../common/schemas.ts';

export const joinBodySchema = z.object({ code: z.string().max(LIMITS.maxNameLength) });

export const newJoinCodeSchema = z.object({
  role: z.literal('owner'),
  phone: phoneSchema,
  flatId: idSchema,
});

export const joinCodeSchema = z
  .object({ code: z.string(), expiresAt: instantSchema })
  .meta({ id: 'JoinCode' });

export type NewJoinCode = z.infer<typeof newJoinCodeSchema>;
export type JoinCode = z.infer<typeof joinCodeSchema>;
