import { z } from 'zod';
import { idSchema, instantSchema } from '../../common/schemas.ts';
import { inviteSchema } from '../join-codes/schemas.ts';
import { BUILDING_ROLES } from './access.ts';

const flatRoleSchema = z.enum(['owner', 'tenant']);

export const userParamsSchema = z.object({ userId: idSchema });
export const flatResidentParamsSchema = z.object({ id: idSchema, userId: idSchema });

const personShape = {
  userId: idSchema,
  name: z.string().nullable().describe('Null until the user has filled in their profile'),
  phone: z.string(),
  joinedAt: instantSchema,
};

export const buildingMemberSchema = z
  .object({
    ...personShape,
    role: z.enum(BUILDING_ROLES),
    flats: z.array(z.object({ id: idSchema, label: z.string(), role: flatRoleSchema })),
  })
  .meta({ id: 'BuildingMember' });

export const flatResidentSchema = z
  .object({
    ...personShape,
    flatId: idSchema,
    role: flatRoleSchema,
    isCoOwner: z.boolean().describe('An owner who was invited in addition to the listed number'),
    isUnlistedOwner: z.boolean().describe('An owner whose number was replaced on the flat list'),
  })
  .meta({ id: 'FlatResident' });

export const memberListSchema = z
  .object({ items: z.array(buildingMemberSchema), caretakerInvites: z.array(inviteSchema) })
  .meta({ id: 'MemberList' });

export const tenantListSchema = z
  .object({ items: z.array(flatResidentSchema), invites: z.array(inviteSchema) })
  .meta({ id: 'TenantList' });

export type BuildingMember = z.infer<typeof buildingMemberSchema>;
export type FlatResident = z.infer<typeof flatResidentSchema>;
