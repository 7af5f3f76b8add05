import { describe, expect, it } from 'vitest';
import { addTestMember, createTestBuilding, listItems } from '../support/buildings.ts';
import { setUpTestContext } from '../support/context.ts';
import { buildPayment } from '../support/ledger.ts';

const context = setUpTestContext();
const HEADERS = { 'idempotency-key': 'key-1' };

describe('Idempotency-Key', () => {
  it('returns the first result to concurrent repeats', async () => {
    const building = await createTestBuilding(context);

    const responses = await Promise.all(
      [1, 2, 3].map(() => building.admin.post('/payments', buildPayment(building), HEADERS)),
    );

    expect(new Set(responses.map(response => response.body)).size).toBe(1);
    expect(await listItems(building.admin, '/payments')).toHaveLength(1);
  });

  it('returns 409 for the same key with a different body', async () => {
    const building = await createTestBuilding(context);
    await building.admin.post('/payments', buildPayment(building), HEADERS);

    const response = await building.admin.post(
      '/payments',
      buildPayment(building, { amount: 1 }),
      HEADERS,
    );

    expect(response.json().code).toBe('idempotency_key_reused');
  });

  it('leaves the key unused when the write is refused', async () => {
    const building = await createTestBuilding(context);
    await building.admin.post('/payments', buildPayment(building, { month: '2030-01' }), HEADERS);

    const response = await building.admin.post('/payments', buildPayment(building), HEADERS);

    expect(response.statusCode).toBe(201);
  });

  it('scopes the key to the user', async () => {
    const building = await createTestBuilding(context);
    const otherAdmin = await addTestMember(building, 'admin');
    await building.admin.post('/payments', buildPayment(building), HEADERS);

    await otherAdmin.post('/payments', buildPayment(building), HEADERS);

    expect(await listItems(building.admin, '/payments')).toHaveLength(2);
  });
});
