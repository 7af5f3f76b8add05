import { eq } from 'drizzle-orm';
import { isDeepStrictEqual } from 'node:util';
import { assertVersion } from '../../common/errors.ts';
import type { WriteContext } from '../../database/building-transaction.ts';
import type { AuditSnapshot } from '../../database/schema/audit.ts';
import { vendors } from '../../database/schema/vendors.ts';
import { getOnlyRow } from '../../database/sql.ts';
import { recordAuditEntries } from '../audit/record-audit-entries.ts';
import { getVendor } from './queries.ts';
import type { NewVendor, Vendor, VendorChanges } from './schemas.ts';

/** An audit entry cannot be erased, so it says only whether the phone number changed. */
function buildVendorSnapshot({ name, trade, phone }: Vendor, previousPhone = phone): AuditSnapshot {
  return { name, trade, hasPhoneChanged: phone !== previousPhone };
}

async function storeChanges(
  { transaction }: WriteContext,
  { id, version }: Vendor,
  changes: Partial<typeof vendors.$inferInsert>,
): Promise<Vendor> {
  return getOnlyRow(
    await transaction
      .update(vendors)
      .set({ ...changes, version: version + 1 })
      .where(eq(vendors.id, id))
      .returning(),
  );
}

export async function createVendor(context: WriteContext, fields: NewVendor): Promise<Vendor> {
  const vendor = getOnlyRow(
    await context.transaction
      .insert(vendors)
      .values({ ...fields, buildingId: context.building.id })
      .returning(),
  );

  const after = buildVendorSnapshot(vendor);
  await recordAuditEntries(context, [
    { entity: 'vendor', entityId: vendor.id, action: 'create', before: null, after },
  ]);
  return vendor;
}

export async function updateVendor(
  context: WriteContext,
  vendorId: string,
  { version, ...changes }: VendorChanges,
): Promise<Vendor> {
  const previous = await getVendor(context.transaction, context.building.id, vendorId);
  assertVersion('Vendor', previous, version);
  const vendor = await storeChanges(context, previous, changes);

  const before = buildVendorSnapshot(previous);
  const after = buildVendorSnapshot(vendor, previous.phone);
  if (!isDeepStrictEqual(before, after)) {
    await recordAuditEntries(context, [
      { entity: 'vendor', entityId: vendorId, action: 'update', before, after },
    ]);
  }
  return vendor;
}

/** Erases the phone number. The name stays on the vendor's expenses and contracts. */
export async function archiveVendor(context: WriteContext, vendorId: string): Promise<Vendor> {
  const previous = await getVendor(context.transaction, context.building.id, vendorId);

  if (!previous.archived) {
    const before = buildVendorSnapshot(previous);
    await recordAuditEntries(context, [
      { entity: 'vendor', entityId: vendorId, action: 'delete', before, after: null },
    ]);
  }
  return storeChanges(context, previous, { archived: true, phone: null });
}
