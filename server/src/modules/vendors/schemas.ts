import { z } from 'zod';
import { businessPhoneSchema, idSchema, nameSchema, versionSchema } from '../../common/schemas.ts';

export const newVendorSchema = z.object({
  name: nameSchema,
  trade: nameSchema,
  phone: businessPhoneSchema.nullish(),
});

export const vendorChangesSchema = newVendorSchema.partial().extend({ version: versionSchema });

export const vendorSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    trade: z.string(),
    phone: z.string().nullable(),
    archived: z.boolean(),
    version: versionSchema,
  })
  .meta({ id: 'Vendor' });

export type NewVendor = z.infer<typeof newVendorSchema>;
export type VendorChanges = z.infer<typeof vendorChangesSchema>;
export type Vendor = z.infer<typeof vendorSchema>;
