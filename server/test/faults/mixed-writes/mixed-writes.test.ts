import { isNull, sql, type SQL } from 'drizzle-orm';
import { beforeAll, describe, expect, it } from 'vitest';
import { notifications } from '../../../src/database/schema/notifications.ts';
import { getBalance, getFinances } from '../../support/ledger.ts';
import { setUpCluster } from '../support/cluster.ts';
import { POLL_OPTIONS } from '../support/locks.ts';
import { runWorkload } from './run-workload.ts';
import { createWorkloadBuilding, type WorkloadBuilding } from './workload-building.ts';

// `npm run test:faults` selects the soak mode.
const writeCount = process.env.MODE === 'soak' ? 10_000 : 500;
const seed = Number(process.env.FAULT_SEED ?? 20_270_112);
const TIMEOUT_PER_WRITE_MS = 500;

const cluster = setUpCluster(2);
const buildings: WorkloadBuilding[] = [];

async function selectRows(query: SQL) {
  return (await cluster.context.database.execute(query)).rows;
}

async function selectValuesById(query: SQL) {
  return new Map((await selectRows(query)).map(row => [row.id, Number(row.value)]));
}

beforeAll(async () => {
  buildings.push(await createWorkloadBuilding(cluster.context));
  buildings.push(await createWorkloadBuilding(cluster.context));

  const counts = await runWorkload(cluster, buildings, { seed, writeCount });
  console.log(`Mixed writes with FAULT_SEED=${seed}: ${JSON.stringify(counts)}`);
}, writeCount * TIMEOUT_PER_WRITE_MS);

describe.each([0, 1])('building %i after writes with faults', buildingIndex => {
  it('holds exactly the acknowledged records, with their latest amounts', async () => {
    const { id, ledger, months } = buildings[buildingIndex]!;
    const activeRecords = ledger.records.filter(record => record.isActive);

    const storedAmounts = await selectValuesById(sql`
      select id, amount as value from (
        select building_id, id, amount from payments where kind = 'payment' and not deleted
        union all select building_id, id, amount from expenses where not deleted
        union all select building_id, id, amount from income_entries where not deleted
        union all select building_id, id, amount from claims where state = 'pending'
        union all select building_id, id, amount from levies
        union all select building_id, id, amount from dues
          where kind = 'maintenance' and month <= ${months.at(-1)}
      ) as records where building_id = ${id}
    `);

    expect(storedAmounts).toEqual(new Map(activeRecords.map(record => [record.id, record.amount])));
  });

  it('has one audit entry per acknowledged write', async () => {
    const { id, ledger } = buildings[buildingIndex]!;
    // Claims and the issue of a maintenance due are not audited.
    const expectedCounts = ledger.records
      .filter(record => record.entity !== 'claim')
      .map(record => [record.id, record.writeCount - (record.entity === 'due' ? 1 : 0)] as const)
      .filter(([, entryCount]) => entryCount > 0);

    const storedCounts = await selectValuesById(sql`
      select entity_id as id, count(*) as value from audit_entries
      where building_id = ${id} and (
        entity in ('payment', 'expense', 'income', 'levy')
        or (entity = 'due' and after ->> 'kind' = 'maintenance')
      )
      group by entity_id
    `);

    expect(storedCounts).toEqual(new Map(expectedCounts));
  });

  it('has consecutive receipt numbers', async () => {
    const { id, ledger } = buildings[buildingIndex]!;
    const payments = ledger.records.filter(record => record.entity === 'payment');

    const rows = await selectRows(sql`
      select receipt_number from payments
      where building_id = ${id} and kind = 'payment' order by sequence
    `);

    expect(rows.map(row => row.receipt_number)).toEqual(payments.map((_, index) => index + 1));
  });

  it("reports each flat's balance as its dues minus its payments", async () => {
    const building = buildings[buildingIndex]!;
    const expectedBalances = await selectValuesById(sql`
      select flat_id as id, sum(amount) as value from (
        select flat_id, amount from dues where not waived
        union all select flat_id, -amount from payments where not deleted
      ) as entries group by flat_id
    `);

    for (const flatId of building.flatIds) {
      const expectedBalance = expectedBalances.get(flatId) ?? 0;
      expect(await getBalance(building, flatId)).toMatchObject({
        unpaidAmount: Math.max(expectedBalance, 0),
        advanceAmount: Math.max(-expectedBalance, 0),
      });
    }
  });

  it('has an audit entry for every acknowledged opening balance', async () => {
    const { id, ledger } = buildings[buildingIndex]!;

    const auditedBalances = await selectRows(sql`
      select after ->> 'flatId' as "flatId", coalesce(after -> 'openingAdvance', after -> 'amount') as amount
      from audit_entries
      where building_id = ${id} and (after ? 'openingAdvance' or after ->> 'kind' = 'opening_balance')
    `);

    expect(ledger.openingBalances).not.toEqual([]);
    expect(auditedBalances).toEqual(expect.arrayContaining(ledger.openingBalances));
  });

  it('reports the corpus as the acknowledged income minus expenses', async () => {
    const building = buildings[buildingIndex]!;
    const { ledger } = building;

    const { corpusBalance } = await getFinances(building);

    expect(corpusBalance).toBe(
      ledger.sumAmounts('payment') + ledger.sumAmounts('income') - ledger.sumAmounts('expense'),
    );
  });
});

describe('stored totals after writes with faults', () => {
  it('equal the allocations of each due and payment', async () => {
    const mismatches = await selectRows(sql`
      select id from dues
      where paid_amount <> (select coalesce(sum(amount), 0) from allocations where due_id = dues.id)
      union all select id from payments
      where allocated_amount <>
        (select coalesce(sum(amount), 0) from allocations where payment_id = payments.id)
    `);

    expect(mismatches).toEqual([]);
  });

  it('equal the income and expenses of each month', async () => {
    const mismatches = await selectRows(sql`
      select building_id, month from (
        select building_id, month, -income_amount as income, -expense_amount as expense
          from monthly_totals
        union all select building_id, to_char(paid_on, 'YYYY-MM'), amount, 0
          from payments where kind = 'payment' and not deleted
        union all select building_id, to_char(date, 'YYYY-MM'), amount, 0
          from income_entries where not deleted
        union all select building_id, to_char(date, 'YYYY-MM'), 0, amount
          from expenses where not deleted
      ) as entries group by building_id, month having sum(income) <> 0 or sum(expense) <> 0
    `);

    expect(mismatches).toEqual([]);
  });
});

describe('server processes after faults', () => {
  it('deliver every notification', async () => {
    const countUndelivered = () =>
      cluster.context.database.$count(notifications, isNull(notifications.deliveredAt));

    await expect.poll(countUndelivered, POLL_OPTIONS).toBe(0);
  });

  it('exit with code 0 on SIGTERM', async () => {
    const exitCodes = await Promise.all(cluster.servers.map(server => server.stop()));

    expect(exitCodes).toEqual([0, 0]);
  });
});
