import { z } from 'zod';
import { LIMITS } from '../../common/limits.ts';
import { idSchema, monthSchema, nameSchema, phoneSchema } from '../../common/schemas.ts';
import { inviteSchema, joinCodeSchema } from '../join-codes/schemas.ts';
import { flatResidentSchema } from '../members/schemas.ts';

export const newFlatSchema = z.object({
  blockName: nameSchema.nullish(),
  number: nameSchema,
  ownerName: nameSchema.nullish(),
  ownerPhone: phoneSchema.nullish(),
  isOwnFlat: z.boolean().optional().describe('Makes the calling admin an owner of the flat'),
});

export const newFlatsSchema = z.object({
  flats: z.array(newFlatSchema).min(1).max(LIMITS.maxFlatsPerBuilding),
  startMonth: monthSchema.optional(),
});

export const flatChangesSchema = z
  .object({
    blockId: idSchema.nullable(),
    number: nameSchema,
    ownerName: nameSchema.nullable(),
    ownerPhone: phoneSchema.nullable(),
  })
  .partial();

export const flatSchema = z
  .object({
    id: idSchema,
    blockId: idSchema.nullable(),
    blockName: z.string().nullable(),
    number: z.string(),
    label: z.string(),
    ownerName: z.string().nullable(),
    ownerPhone: z.string().nullable(),
    startMonth: monthSchema,
    archived: z.boolean(),
  })
  .meta({ id: 'Flat' });

export const flatDetailSchema = z
  .object({
    ...flatSchema.shape,
    hasHistory: z.boolean().describe('Removal archives the flat instead of deleting it'),
    hasOwnerJoined: z.boolean().describe('The listed number belongs to an active owner'),
    ownerCode: joinCodeSchema.nullable().describe('Null when no code can be redeemed'),
    residents: z.array(flatResidentSchema),
  })
  .meta({ id: 'FlatDetail' });

/** A flat with the people who have joined it and the owners who are invited to. */
export const householdSchema = z
  .object({
    ...flatSchema.shape,
    residents: z.array(flatResidentSchema),
    ownerInvites: z.array(inviteSchema),
  })
  .meta({ id: 'Household' });

export const removalResultSchema = z.object({ outcome: z.enum(['archived', 'deleted']) });

export type NewFlats = z.infer<typeof newFlatsSchema>;
export type FlatChanges = z.infer<typeof flatChangesSchema>;
export type Flat = z.infer<typeof flatSchema>;
export type FlatDetail = z.infer<typeof flatDetailSchema>;
export type Household = z.infer<typeof householdSchema>;
export type RemovalResult = z.infer<typeof removalResultSchema>;
