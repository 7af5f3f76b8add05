import type {
  CreateContractData,
  CreateExpenseData,
  CreateVendorData,
} from '../../src/shared/infrastructure/api/generated';
import type { TestAdmin } from './testUsers';

/** By default a repair of ₹1,000 on the test date. */
export async function createExpense(
  { api, query }: TestAdmin,
  overrides: Partial<CreateExpenseData['body']> = {},
) {
  const { data } = await api.createExpense({
    query,
    body: {
      category: 'repair',
      amount: 100_000,
      date: '2027-01-12',
      note: 'Terrace valve',
      ...overrides,
    },
  });
  return data;
}

export async function createVendor(
  { api, query }: TestAdmin,
  overrides: Partial<CreateVendorData['body']> = {},
) {
  const body = { name: 'Balaji Plumbing', trade: 'Plumber', phone: '9123456789', ...overrides };
  return (await api.createVendor({ query, body })).data;
}

/** By default a one-year contract that ends 19 days after the test date. */
export async function createContract(
  { api, query }: TestAdmin,
  overrides: Partial<CreateContractData['body']> = {},
) {
  const body = {
    title: 'Lift contract',
    startDate: '2026-02-01',
    endDate: '2027-01-31',
    remindDaysBefore: 7,
    ...overrides,
  };
  return (await api.createContract({ query, body })).data;
}
