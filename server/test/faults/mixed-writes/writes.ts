import { getMonthOfDate } from '../../../src/common/calendar.ts';
import type { ClaimResult } from '../../../src/modules/claims/schemas.ts';
import type { FlatCollection } from '../../../src/modules/collections/schemas.ts';
import type { BulkExpenseResult } from '../../../src/modules/expenses/schemas.ts';
import type { BulkPaymentResult } from '../../../src/modules/payments/schemas.ts';
import type { HttpRequest } from '../support/http.ts';
import type { Entity } from './expected-ledger.ts';
import type { WorkloadBuilding } from './workload-building.ts';

export interface WriteInput {
  building: WorkloadBuilding;
  flatId: string;
  month: string;
  date: string;
  /** Unique within the run, so that every edit changes its record. */
  amount: number;
  /** A random integer for any further choice. */
  selector: number;
  /** Retries until the server accepts or refuses. A refusal gives undefined. */
  sendWrite: <Body>(request: HttpRequest) => Promise<Body | undefined>;
  readItems: <Item>(path: string) => Promise<Item[]>;
}

type Write = (input: WriteInput) => Promise<void>;
type BuildFields = (input: WriteInput) => object;

function defineCreation(entity: Entity, path: string, buildFields: BuildFields): Write {
  return async input => {
    const body = { amount: input.amount, ...buildFields(input) };
    const created = await input.sendWrite<{ id: string }>({ method: 'POST', path, body });
    if (created) {
      input.building.ledger.addRecord(entity, created.id, input.amount);
    }
  };
}

function defineEdit(entity: Entity, path: string, buildFields: BuildFields): Write {
  return async input => {
    const { building, amount, selector, sendWrite } = input;
    const record = building.ledger.selectRecord(entity, selector);
    if (!record) {
      return;
    }
    const edited = await sendWrite<{ version: number }>({
      method: 'PATCH',
      path: `${path}/${record.id}`,
      body: { version: record.version, amount, ...buildFields(input) },
    });
    if (edited) {
      building.ledger.updateRecord(record, { amount, version: edited.version });
    }
  };
}

function defineDeletion(entity: Entity, path: string, fields: object = {}): Write {
  return async ({ building, selector, sendWrite }) => {
    const record = building.ledger.selectRecord(entity, selector);
    if (!record) {
      return;
    }
    const body = { version: record.version, ...fields };
    if (await sendWrite({ method: 'DELETE', path: `${path}/${record.id}`, body })) {
      building.ledger.updateRecord(record, { isActive: false });
    }
  };
}

function defineClaimResolution(path: string): Write {
  return async ({ building: { ledger }, selector, sendWrite }) => {
    const claim = ledger.selectRecord('claim', selector);
    if (!claim) {
      return;
    }
    const body = { claimIds: [claim.id] };
    const response = await sendWrite<{ results: ClaimResult[] }>({ method: 'POST', path, body });
    const { status, paymentId } = response!.results[0]!;
    if (status !== 'failed') {
      ledger.updateRecord(claim, { isActive: false });
    }
    if (paymentId) {
      ledger.addRecord('payment', paymentId, claim.amount);
    }
  };
}

/** Withdraws every fourth claim, in a race with the admins who resolve it. */
const submitClaim: Write = async ({ building, flatId, month, amount, selector, sendWrite }) => {
  const caller = building.owners[building.flatIds.indexOf(flatId)];
  const body = { flatId, month, amount };
  const created = await sendWrite<{ id: string }>({
    caller,
    method: 'POST',
    path: '/claims',
    body,
  });
  const claim = building.ledger.addRecord('claim', created!.id, amount);

  const withdrawal = { caller, method: 'POST', path: `/claims/${claim.id}/withdraw` };
  if (selector % 4 === 0 && (await sendWrite(withdrawal))) {
    building.ledger.updateRecord(claim, { isActive: false });
  }
};

const collectPayments: Write = async ({ building, date, sendWrite, readItems }) => {
  const month = getMonthOfDate(building.today);
  const items = (await readItems<FlatCollection>(`/collections?month=${month}`))
    .map(flat => ({ flatId: flat.flatId, amount: flat.totalDueAmount - flat.paidAmount }))
    .filter(item => item.amount > 0)
    .slice(0, 3);
  if (items.length === 0) {
    return;
  }
  const response = await sendWrite<{ results: BulkPaymentResult[] }>({
    method: 'POST',
    path: '/payments/bulk',
    body: { month, method: 'cash', paidOn: date, items },
  });
  for (const [index, { paymentId }] of response!.results.entries()) {
    if (paymentId) {
      building.ledger.addRecord('payment', paymentId, items[index]!.amount);
    }
  }
};

const createExpensesInBulk: Write = async ({ building, amount, date, sendWrite }) => {
  const response = await sendWrite<{ results: BulkExpenseResult[] }>({
    method: 'POST',
    path: '/expenses/bulk',
    body: { items: ['salary', 'electricity'].map(category => ({ category, amount, date })) },
  });
  for (const { expenseId } of response!.results) {
    building.ledger.addRecord('expense', expenseId!, amount);
  }
};

const setOpeningBalance: Write = async ({ building, flatId, amount, selector, sendWrite }) => {
  const items = [{ flatId, amount: selector % 2 === 0 ? amount : -amount }];
  await sendWrite({ method: 'PATCH', path: '/opening-balances', body: { items } });
  building.ledger.openingBalances.push({ flatId, amount });
};

const recordPayment = defineCreation('payment', '/payments', ({ flatId, month, date }) => ({
  flatId,
  month,
  method: 'upi',
  paidOn: date,
}));

const createLevy = defineCreation('levy', '/levies', ({ building }) => ({
  name: 'Repairs',
  dueDate: building.today,
}));

/** A repeated entry is selected more often. */
export const WRITES: Write[] = [
  recordPayment,
  recordPayment,
  recordPayment,
  collectPayments,
  defineEdit('payment', '/payments', ({ month, date }) => ({ month, paidOn: date })),
  defineDeletion('payment', '/payments', { reason: 'Cheque bounced' }),
  submitClaim,
  submitClaim,
  defineClaimResolution('/claims/confirm'),
  defineClaimResolution('/claims/reject'),
  defineCreation('expense', '/expenses', ({ date }) => ({ category: 'repair', date })),
  createExpensesInBulk,
  defineEdit('expense', '/expenses', ({ date }) => ({ date })),
  defineDeletion('expense', '/expenses'),
  defineCreation('income', '/income', ({ date }) => ({ category: 'rent', date })),
  defineEdit('income', '/income', ({ date }) => ({ date })),
  defineDeletion('income', '/income'),
  defineEdit('due', '/dues', ({ selector }) => ({ waived: selector % 3 === 0 })),
  createLevy,
  createLevy,
  defineDeletion('levy', '/levies'),
  setOpeningBalance,
];
