import { readBody } from '../../dev/api-client.ts';
import { getCalendarDate, getCalendarMonth } from '../../src/common/calendar.ts';
import type { FlatCollection } from '../../src/modules/collections/schemas.ts';
import type { FlatBalance } from '../../src/modules/dues/schemas.ts';
import type { Finances } from '../../src/modules/finances/schemas.ts';
import type { Payment } from '../../src/modules/payments/schemas.ts';
import { DUE_AMOUNT, listItems, type TestBuilding } from './buildings.ts';

/** By default one month's due of the first flat, paid in cash today. */
export function buildPayment({ context, flatId }: TestBuilding, overrides: object = {}) {
  const now = context.clock.getNow();
  return {
    flatId,
    month: getCalendarMonth(now),
    amount: DUE_AMOUNT,
    method: 'cash',
    paidOn: getCalendarDate(now),
    ...overrides,
  };
}

export function recordPayment(building: TestBuilding, overrides: object = {}) {
  return readBody<Payment>(building.admin.post('/payments', buildPayment(building, overrides)));
}

export function deletePayment(
  building: TestBuilding,
  { id, version }: Pick<Payment, 'id' | 'version'>,
) {
  return readBody<Payment>(
    building.admin.delete(`/payments/${id}`, { version, reason: 'Cheque bounced' }),
  );
}

export async function getCollection(
  building: TestBuilding,
  month: string,
  flatId = building.flatId,
) {
  const items = await listItems<FlatCollection>(building.admin, '/collections', { month });
  return items.find(item => item.flatId === flatId);
}

export async function getStatuses(building: TestBuilding, months: string[]) {
  const collections = await Promise.all(months.map(month => getCollection(building, month)));
  return collections.map(collection => collection?.status);
}

export function getBalance(building: TestBuilding, flatId = building.flatId) {
  return readBody<FlatBalance>(building.admin.get(`/flats/${flatId}/balance`));
}

export function getFinances(building: TestBuilding, query?: { month: string }) {
  return readBody<Finances>(building.admin.get('/finances', query));
}
