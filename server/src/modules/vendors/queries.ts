import { and, eq, not, sql } from 'drizzle-orm';
import { NotFoundError } from '../../common/errors.ts';
import type { QueryExecutor } from '../../database/connection.ts';
import { vendors } from '../../database/schema/vendors.ts';
import { equalsAny } from '../../database/sql.ts';
import type { Vendor } from './schemas.ts';

export function listVendors(executor: QueryExecutor, buildingId: string): Promise<Vendor[]> {
  return executor
    .select()
    .from(vendors)
    .where(and(eq(vendors.buildingId, buildingId), not(vendors.archived)))
    .orderBy(sql`lower(${vendors.name})`, vendors.id);
}

export async function getVendor(
  executor: QueryExecutor,
  buildingId: string,
  vendorId: string,
): Promise<Vendor> {
  const [vendor] = await executor
    .select()
    .from(vendors)
    .where(and(eq(vendors.buildingId, buildingId), eq(vendors.id, vendorId)));
  if (!vendor) {
    throw new NotFoundError('Vendor', vendorId);
  }
  return vendor;
}

/** Returns names by vendor id. An id that is not in the building has no entry. */
export async function getVendorNames(
  executor: QueryExecutor,
  buildingId: string,
  records: { vendorId?: string | null }[],
): Promise<Map<string, string>> {
  const vendorIds = records.flatMap(record => record.vendorId ?? []);
  const rows = await executor
    .select({ id: vendors.id, name: vendors.name })
    .from(vendors)
    .where(and(eq(vendors.buildingId, buildingId), equalsAny(vendors.id, vendorIds)));
  return new Map(rows.map(row => [row.id, row.name]));
}
