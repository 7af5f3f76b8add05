import { z } from 'zod';
import { LIMITS } from '../../common/limits.ts';
import {
  idSchema,
  monthSchema,
  nameSchema,
  nonNegativeAmountSchema,
  positiveAmountSchema,
} from '../../common/schemas.ts';
import { newFlatSchema } from '../flats/schemas.ts';
import { BUILDING_ROLES } from '../members/access.ts';

const initialFlatSchema = newFlatSchema.extend({
  dueAmount: nonNegativeAmountSchema.nullish().describe("Defaults to the building's dueAmount"),
  openingBalance: z
    .int()
    .min(-LIMITS.maxAmount)
    .max(LIMITS.maxAmount)
    .nullish()
    .describe('Positive for arrears, negative for an advance'),
});

export const newBuildingSchema = z.object({
  name: nameSchema,
  dueAmount: positiveAmountSchema,
  corpusOpening: nonNegativeAmountSchema,
  startMonth: monthSchema.optional(),
  flats: z.array(initialFlatSchema).max(LIMITS.maxFlatsPerBuilding),
});

const memberFlatSchema = z
  .object({ id: idSchema, label: z.string(), role: z.enum(['owner', 'tenant']) })
  .meta({ id: 'MemberFlat' });

/** Has no amounts, because caretakers receive it too. */
export const buildingSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    startMonth: monthSchema,
    role: z.enum(BUILDING_ROLES).meta({ id: 'BuildingRole' }),
    flats: z.array(memberFlatSchema).describe('The flats that the user owns or rents'),
  })
  .meta({ id: 'Building' });

export const setupProgressSchema = z
  .object({
    hasUpiId: z.boolean(),
    hasJoinedOwner: z.boolean().describe('A second user is an owner or an admin'),
    hasJoinedCaretaker: z.boolean(),
  })
  .meta({ id: 'SetupProgress' });

export type SetupProgress = z.infer<typeof setupProgressSchema>;
export type NewBuilding = z.infer<typeof newBuildingSchema>;
export type Building = z.infer<typeof buildingSchema>;
