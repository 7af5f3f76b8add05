import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { addTestMember, createTestBuilding, type TestBuilding } from '../support/buildings.ts';
import { setUpTestContext } from '../support/context.ts';
import { buildExpense } from '../support/expenses.ts';
import { createImage } from '../support/files.ts';
import { buildPayment } from '../support/ledger.ts';

const context = setUpTestContext();

interface LimitCase {
  input: string;
  limit: number;
  sendInput: (building: TestBuilding, size: number) => ReturnType<TestBuilding['admin']['post']>;
}

function buildItems(length: number, buildItem: (index: number) => unknown) {
  return Array.from({ length }, (_, index) => buildItem(index));
}

function postRawExpense({ admin }: TestBuilding, body: string, contentType = 'application/json') {
  return admin.sendRequest({
    method: 'POST',
    url: '/expenses',
    body,
    headers: { 'content-type': contentType },
  });
}

const LIMIT_CASES: LimitCase[] = [
  {
    input: 'paise in one amount',
    limit: 100_000_000_000,
    sendInput: (building, amount) =>
      building.admin.post('/payments', buildPayment(building, { amount })),
  },
  {
    input: 'characters in a name',
    limit: 120,
    sendInput: ({ admin }, length) => admin.post('/blocks', { name: 'అ'.repeat(length) }),
  },
  {
    input: 'characters in a note',
    limit: 2_000,
    sendInput: ({ admin }, length) =>
      admin.post('/expenses', buildExpense({ note: 'అ'.repeat(length) })),
  },
  {
    input: 'characters in an announcement',
    limit: 10_000,
    sendInput: ({ admin }, length) =>
      admin.post('/announcements', { title: 'Notice', body: 'అ'.repeat(length) }),
  },
  {
    input: 'flats, including the existing ones',
    limit: 5_000,
    sendInput: ({ admin, flats }, flatCount) =>
      admin.post('/flats', {
        flats: buildItems(flatCount - flats.length, index => ({ number: `N${index}` })),
      }),
  },
  {
    input: 'blocks added with flats',
    limit: 100,
    sendInput: ({ admin }, blockCount) =>
      admin.post('/flats', {
        flats: buildItems(blockCount, index => ({ blockName: `B${index}`, number: '1' })),
      }),
  },
  {
    input: 'items in a bulk call',
    limit: 5_000,
    sendInput: ({ admin }, itemCount) =>
      admin.post('/expenses/bulk', { items: buildItems(itemCount, () => buildExpense()) }),
  },
  {
    input: 'items in a sync call',
    limit: 500,
    sendInput: async (building, itemCount) => {
      const caretaker = await addTestMember(building, 'caretaker');
      const visitor = {
        type: 'visitor',
        flatId: building.flatId,
        purpose: 'guest',
        capturedAt: context.clock.getNow(),
      };
      return caretaker.post('/caretaker/sync', {
        items: buildItems(itemCount, () => ({ ...visitor, clientId: randomUUID() })),
      });
    },
  },
  {
    input: 'bytes in a JSON body',
    limit: 2 * 1024 * 1024,
    sendInput: (building, byteCount) =>
      postRawExpense(building, JSON.stringify(buildExpense()).padEnd(byteCount)),
  },
];

describe.each(LIMIT_CASES)('the limit of $limit $input', ({ limit, sendInput }) => {
  it('accepts the limit', async () => {
    const response = await sendInput(await createTestBuilding(context), limit);

    expect(response.statusCode).toBeLessThan(300);
  });

  it('refuses one more and names the limit', async () => {
    const response = await sendInput(await createTestBuilding(context), limit + 1);

    expect(response.statusCode).toBeOneOf([400, 409, 413]);
    expect(response.json<{ message: string }>().message).toContain(String(limit));
  });
});

describe('the limit of 50 megapixels', () => {
  it('accepts the limit', async () => {
    const { admin } = await createTestBuilding(context);

    const response = await admin.uploadFile(
      '/files',
      await createImage(10_000, 5_000).jpeg().toBuffer(),
    );

    expect(response.statusCode).toBe(201);
  });
});
