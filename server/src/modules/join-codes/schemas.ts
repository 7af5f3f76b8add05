import { z } from 'zod';
import { LIMITS } from '../../common/limits.ts';
import { idSchema, instantSchema, phoneSchema } from '../../common/schemas.ts';
import { JOIN_CODE_ROLES } from '../../database/schema/members.ts';

export const joinBodySchema = z.object({ code: z.string().max(LIMITS.maxNameLength) });

export const newJoinCodeSchema = z
  .object({
    role: z.enum(JOIN_CODE_ROLES).meta({ id: 'JoinCodeRole' }),
    phone: phoneSchema,
    flatId: idSchema.nullish().describe('Ignored for role caretaker'),
  })
  .refine(({ role, flatId }) => role === 'caretaker' || Boolean(flatId), {
    path: ['flatId'],
    message: 'Expected a flat id for role owner or tenant',
  });

export const joinCodeSchema = z
  .object({ code: z.string(), expiresAt: instantSchema })
  .meta({ id: 'JoinCode' });

/** An unused code with the number that can redeem it. */
export const inviteSchema = z
  .object({
    ...joinCodeSchema.shape,
    id: idSchema,
    flatId: idSchema.nullable(),
    phone: z.string(),
    isExpired: z.boolean(),
  })
  .meta({ id: 'Invite' });

export type Invite = z.infer<typeof inviteSchema>;
export type NewJoinCode = z.infer<typeof newJoinCodeSchema>;
export type JoinCode = z.infer<typeof joinCodeSchema>;
