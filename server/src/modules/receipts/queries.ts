import { and, eq, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { QueryExecutor } from '../../database/connection.ts';
import { flats } from '../../database/schema/buildings.ts';
import { claims } from '../../database/schema/claims.ts';
import { payments } from '../../database/schema/ledger.ts';
import { users } from '../../database/schema/users.ts';
import { getOnlyRow } from '../../database/sql.ts';

export interface ReceiptNames {
  /** Null if the flat's owner was replaced after the payment. */
  ownerName: string | null;
  /** The author of the claim that the payment confirms. */
  payerName: string | null;
  authorName: string | null;
}

const payers = alias(users, 'payers');

export async function getReceiptNames(
  executor: QueryExecutor,
  paymentId: string,
): Promise<ReceiptNames> {
  const rows = await executor
    .select({
      ownerName: sql<string | null>`case
        when ${flats.ownerReplacedAt} > ${payments.createdAt}
          or (${flats.ownerReplacedAt} at time zone 'Asia/Kolkata')::date > ${payments.paidOn}
        then null else ${flats.ownerName}
      end`,
      payerName: payers.name,
      authorName: users.name,
    })
    .from(payments)
    .innerJoin(flats, eq(flats.id, payments.flatId))
    .innerJoin(users, eq(users.id, payments.createdBy))
    .leftJoin(claims, and(eq(claims.flatId, payments.flatId), eq(claims.paymentId, payments.id)))
    .leftJoin(payers, eq(payers.id, claims.userId))
    .where(eq(payments.id, paymentId));
  return getOnlyRow(rows);
}
