import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { readBody } from '../../dev/api-client.ts';
import { sumBy } from '../../src/common/arrays.ts';
import { addMonths } from '../../src/common/calendar.ts';
import type { Due } from '../../src/modules/dues/schemas.ts';
import type { Payment } from '../../src/modules/payments/schemas.ts';
import {
  createTestBuilding,
  DUE_AMOUNT,
  listItems,
  type TestBuilding,
} from '../support/buildings.ts';
import { runJobsOn, setUpTestContext, TODAY } from '../support/context.ts';
import { insertWaterDue, setOpeningBalance } from '../support/dues.ts';
import { getBalance, getFinances, recordPayment } from '../support/ledger.ts';

const context = setUpTestContext();
const RANDOM_SEED = 20_270_112;

const operationArbitrary = fc.record({
  type: fc.constantFrom(
    'pay',
    'pay',
    'pay',
    'edit',
    'delete',
    'addDue',
    'advanceMonth',
    'toggleWaiver',
    'changeDue',
    'setArrears',
    'setAdvance',
  ),
  flatIndex: fc.nat(),
  monthIndex: fc.nat(),
  paymentIndex: fc.nat(),
  amount: fc.oneof(fc.constant(DUE_AMOUNT), fc.integer({ min: 1, max: 4 * DUE_AMOUNT })),
});

type Operation = typeof operationArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** The expected ledger, which has no concept of allocation. */
interface Model {
  months: string[];
  extraDues: { flatId: string; amount: number }[];
  /** By due id: the difference between the amount that now counts and the amount as issued. */
  adjustments: Map<string, { flatId: string; amount: number; issuedAmount: number }>;
  openingBalances: Map<string, number>;
  payments: Pick<Payment, 'id' | 'flatId' | 'amount' | 'version'>[];
}

async function applyDueChange(
  building: TestBuilding,
  model: Model,
  flatId: string,
  operation: Operation,
) {
  const flatDues = await listItems<Due>(building.admin, '/dues', { flatId });
  const dues = flatDues.filter(({ kind }) => kind !== 'opening_balance');
  const due = dues[operation.monthIndex % dues.length]!;
  const amount = operation.type === 'changeDue' ? operation.amount : due.amount;
  const waived = operation.type === 'toggleWaiver' ? !due.waived : due.waived;

  await readBody(building.admin.patch(`/dues/${due.id}`, { version: due.version, amount, waived }));
  const issuedAmount = model.adjustments.get(due.id)?.issuedAmount ?? due.amount;
  model.adjustments.set(due.id, {
    flatId,
    issuedAmount,
    amount: (waived ? 0 : amount) - issuedAmount,
  });
}

async function applyOperation(building: TestBuilding, model: Model, operation: Operation) {
  const { type, amount } = operation;
  const flatId = building.flatIds[operation.flatIndex % building.flatIds.length]!;
  const month = model.months[operation.monthIndex % model.months.length]!;
  const payment = model.payments[operation.paymentIndex % model.payments.length];

  if (type === 'pay') {
    const { id } = await recordPayment(building, { flatId, month, amount });
    model.payments.push({ id, flatId, amount, version: 1 });
  } else if (type === 'addDue') {
    await insertWaterDue(building, { flatId, month, amount });
    model.extraDues.push({ flatId, amount });
  } else if (type === 'toggleWaiver' || type === 'changeDue') {
    await applyDueChange(building, model, flatId, operation);
  } else if (type === 'setArrears' || type === 'setAdvance') {
    model.openingBalances.set(flatId, type === 'setArrears' ? amount : -amount);
    await setOpeningBalance(building, model.openingBalances.get(flatId)!, flatId);
  } else if (type === 'advanceMonth') {
    model.months.push(addMonths(model.months.at(-1)!, 1));
    await runJobsOn(context, `${model.months.at(-1)}-01`);
  } else if (type === 'edit' && payment) {
    const changes = { version: payment.version, amount, month };
    const { version } = await readBody<Payment>(
      building.admin.patch(`/payments/${payment.id}`, changes),
    );
    Object.assign(payment, { amount, version });
  } else if (type === 'delete' && payment) {
    const deletion = { version: payment.version, reason: 'Entered by mistake' };
    await readBody(building.admin.delete(`/payments/${payment.id}`, deletion));
    model.payments = model.payments.filter(({ id }) => id !== payment.id);
  }
}

async function assertInvariants(building: TestBuilding, model: Model) {
  for (const flatId of building.flatIds) {
    const sumFlatAmounts = (items: Model['extraDues']) =>
      sumBy(items, item => (item.flatId === flatId ? item.amount : 0));
    const dueAmount =
      model.months.length * DUE_AMOUNT +
      sumFlatAmounts([...model.extraDues, ...model.adjustments.values()]) +
      (model.openingBalances.get(flatId) ?? 0);

    const { unpaidAmount, advanceAmount } = await getBalance(building, flatId);

    expect(unpaidAmount - advanceAmount).toBe(dueAmount - sumFlatAmounts(model.payments));
    expect(Math.min(unpaidAmount, advanceAmount)).toBe(0);
  }

  const { corpusBalance } = await getFinances(building);
  expect(corpusBalance).toBe(sumBy(model.payments, payment => payment.amount));
}

describe('ledger', () => {
  it('keeps each balance equal to dues minus payments, with no advance beside an unpaid due', async () => {
    const operationsArbitrary = fc.array(operationArbitrary, { minLength: 5, maxLength: 30 });

    const property = fc.asyncProperty(operationsArbitrary, async operations => {
      await runJobsOn(context, TODAY);
      const flats = [{ number: '101' }, { number: '102' }];
      const building = await createTestBuilding(context, { startMonth: '2026-12', flats });
      const model: Model = {
        months: ['2026-12', '2027-01'],
        extraDues: [],
        adjustments: new Map(),
        openingBalances: new Map(),
        payments: [],
      };

      for (const operation of operations) {
        await applyOperation(building, model, operation);
        await assertInvariants(building, model);
      }
    });

    await fc.assert(property, { seed: RANDOM_SEED, numRuns: 40 });
  }, 240_000);
});
