import { describe, expect, it } from 'vitest';
import { addTestMember, DUE_AMOUNT } from '../support/buildings.ts';
import { setUpTestContext } from '../support/context.ts';
import { createBuildingWithOwner, listPendingClaims, submitClaim } from './support.ts';

const context = setUpTestContext();

describe('isPossibleDuplicate', () => {
  it.each([
    ['each cover the dues', { amount: DUE_AMOUNT }, true],
    ['each cover half of the dues', { amount: DUE_AMOUNT / 2 }, false],
    ['have the same ref', { amount: DUE_AMOUNT / 2, ref: '700912340087' }, true],
  ])('for two claims of one flat that %s', async (_description, fields, expectedValue) => {
    const building = await createBuildingWithOwner(context);
    await submitClaim(building, fields);
    await submitClaim({ ...building, owner: await addTestMember(building, 'owner') }, fields);

    const claims = await listPendingClaims(building.admin);

    expect(claims.map(claim => claim.isPossibleDuplicate)).toEqual([expectedValue, expectedValue]);
  });

  it('is false for a single claim above the dues', async () => {
    const building = await createBuildingWithOwner(context);

    await submitClaim(building, { amount: 3 * DUE_AMOUNT });

    expect(await listPendingClaims(building.admin)).toMatchObject([{ isPossibleDuplicate: false }]);
  });
});
