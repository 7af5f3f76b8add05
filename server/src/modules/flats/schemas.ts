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

const ownerChangeSchema = z.enum(['new_owner', 'corrected_number']).meta({
  id: 'OwnerChange',
  description:
    "Why ownerPhone changes. new_owner hides the flat's earlier records from the new number, " +
    'and is the default if the flat has a listed number or has had another owner as a member.',
});

export const flatChangesSchema = z
  .object({
    blockId: idSchema.nullable(),
    number: nameSchema,
    ownerName: nameSchema.nullable(),
    ownerPhone: phoneSchema.nullable(),
    ownerChange: ownerChangeSchema,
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
    hasListedOwnerLeft: z.boolean().describe('The listed owner joined, then left or was removed'),
  })
  .meta({ id: 'Household' });

export const removalResultSchema = z.object({ outcome: z.enum(['archived', 'deleted']) });

export type NewFlats = z.infer<typeof newFlatsSchema>;
export type OwnerChange = z.infer<typeof ownerChangeSchema>;
export type FlatChanges = z.infer<typeof flatChangesSchema>;
export type Flat = z.infer<typeof flatSchema>;
export type FlatDetail = z.infer<typeof flatDetailSchema>;
export type Household = z.infer<typeof householdSchema>;
export type RemovalResult = z.infer<typeof removalResultSchema>;
