import { eq } from 'drizzle-orm';
import { assertVersion } from '../../common/errors.ts';
import type { WriteContext } from '../../database/building-transaction.ts';
import { vendors } from '../../database/schema/vendors.ts';
import { getOnlyRow } from '../../database/sql.ts';
import { getVendor } from './queries.ts';
import type { NewVendor, Vendor, VendorChanges } from './schemas.ts';

export async function createVendor(
  { transaction, building }: WriteContext,
  fields: NewVendor,
): Promise<Vendor> {
  return getOnlyRow(
    await transaction
      .insert(vendors)
      .values({ ...fields, buildingId: building.id })
      .returning(),
  );
}

export async function updateVendor(
  { transaction, building }: WriteContext,
  vendorId: string,
  { version, ...changes }: VendorChanges,
): Promise<Vendor> {
  assertVersion('Vendor', await getVendor(transaction, building.id, vendorId), version);

  return getOnlyRow(
    await transaction
      .update(vendors)
      .set({ ...changes, version: version + 1 })
      .where(eq(vendors.id, vendorId))
      .returning(),
  );
}

/** Erases the phone number. The name stays on the vendor's expenses and contracts. */
export async function archiveVendor(
  { transaction, building }: WriteContext,
  vendorId: string,
): Promise<Vendor> {
  const { version } = await getVendor(transaction, building.id, vendorId);

  return getOnlyRow(
    await transaction
      .update(vendors)
      .set({ archived: true, phone: null, version: version + 1 })
      .where(eq(vendors.id, vendorId))
      .returning(),
  );
}
