import { foreignKey, type AnyPgColumn, type ForeignKeyBuilder } from 'drizzle-orm/pg-core';

/** A foreign key on `(building_id, id)`, so that PostgreSQL rejects a cross-building reference. */
export function referenceInBuilding(
  constraintName: string,
  columns: [buildingId: AnyPgColumn, targetId: AnyPgColumn],
  target: { buildingId: AnyPgColumn; id: AnyPgColumn },
): ForeignKeyBuilder {
  return foreignKey({
    name: constraintName,
    columns,
    foreignColumns: [target.buildingId, target.id],
  });
}
