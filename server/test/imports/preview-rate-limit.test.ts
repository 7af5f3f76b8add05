import { expect, it } from 'vitest';
import { PREVIEW_LIMIT } from '../../src/modules/imports/preview-rate-limit.ts';
import { createTestBuilding, createTestUser } from '../support/buildings.ts';
import { setUpTestContext } from '../support/context.ts';
import { readFixture } from './support.ts';

const context = setUpTestContext();

it("refuses one user's previews past the limit on every preview route", async () => {
  const { admin } = await createTestBuilding(context);
  const otherUser = await createTestUser(context);
  for (let index = 0; index < PREVIEW_LIMIT.maxRequestCount; index += 1) {
    await admin.post('/imports/flats/validate', { rows: [] });
  }

  const responses = [
    await admin.post('/imports/flats/validate', { rows: [] }),
    await admin.post('/imports/flats/compare', { rows: [] }),
    await admin.post('/imports/flats/preview-text', { text: '101' }),
    await admin.uploadFile('/imports/flats/preview', readFixture('flats-clean.csv')),
    await admin.uploadFile('/imports/statements/preview', readFixture('statement-axis.csv')),
    await otherUser.post('/imports/flats/validate', { rows: [] }),
  ];

  expect(responses.map(response => response.statusCode)).toEqual([429, 429, 429, 429, 429, 200]);
});
