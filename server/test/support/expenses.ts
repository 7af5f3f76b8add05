import { readBody } from '../../dev/api-client.ts';
import type { Contract } from '../../src/modules/contracts/schemas.ts';
import type { Expense } from '../../src/modules/expenses/schemas.ts';
import type { Vendor } from '../../src/modules/vendors/schemas.ts';
import type { TestBuilding } from './buildings.ts';
import { TODAY } from './context.ts';

/** By default a repair of ₹1,000 on `TODAY`. */
export function buildExpense(overrides: object = {}) {
  return { category: 'repair', amount: 100_000, date: TODAY, ...overrides };
}

export function createExpense({ admin }: TestBuilding, overrides: object = {}) {
  return readBody<Expense>(admin.post('/expenses', buildExpense(overrides)));
}

export function createVendor({ admin }: TestBuilding, overrides: object = {}) {
  const vendor = { name: 'Balaji Plumbing', trade: 'Plumber', phone: '9123456789', ...overrides };
  return readBody<Vendor>(admin.post('/vendors', vendor));
}

/** By default it ends on 31 March 2027, with its reminder on 1 March. */
export function buildContract(overrides: object = {}) {
  return {
    title: 'Lift contract',
    startDate: '2026-04-01',
    endDate: '2027-03-31',
    remindDaysBefore: 30,
    ...overrides,
  };
}

export function createContract({ admin }: TestBuilding, overrides: object = {}) {
  return readBody<Contract>(admin.post('/contracts', buildContract(overrides)));
}
