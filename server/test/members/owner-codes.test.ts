import { describe, expect, it } from 'vitest';
import { SECONDS_PER_DAY } from '../../src/common/calendar.ts';
import {
  createTestBuilding,
  createTestUser,
  generatePhone,
  listItems,
} from '../support/buildings.ts';
import { setUpTestContext } from '../support/context.ts';
import { getHousehold } from '../support/members.ts';

const context = setUpTestContext();
const REFUSAL = { code: 'join_code_invalid', message: 'Code not valid' };

async function createOwnerCode() {
  const owner = await createTestUser(context, 'Meera Nair');
  const flats = [{ number: '101', ownerPhone: owner.identity.phone }];
  const { admin, flatId } = await createTestBuilding(context, { flats });
  const code: string = (await admin.get(`/flats/${flatId}`)).json().ownerCode.code;
  return { admin, flatId, owner, code };
}

describe('POST /join with an owner code', () => {
  it('links the listed user to the flat', async () => {
    const { owner, code } = await createOwnerCode();

    await owner.post('/join', { code });

    expect(await listItems(owner, '/buildings')).toMatchObject([
      { role: 'resident', flats: [{ label: '101', role: 'owner' }] },
    ]);
  });

  it("sets a missing owner name to the user's name", async () => {
    const { admin, owner, code } = await createOwnerCode();

    await owner.post('/join', { code });

    expect(await listItems(admin, '/flats')).toMatchObject([{ ownerName: 'Meera Nair' }]);
  });

  it('ignores case and spaces', async () => {
    const { owner, code } = await createOwnerCode();

    const response = await owner.post('/join', { code: [...code.toLowerCase()].join(' ') });

    expect(response.statusCode).toBe(200);
  });

  it('returns 409 for a used code', async () => {
    const { owner, code } = await createOwnerCode();
    await owner.post('/join', { code });

    const response = await owner.post('/join', { code });

    expect([response.statusCode, response.json()]).toEqual([409, REFUSAL]);
  });

  it('succeeds again for a retry with the same Idempotency-Key', async () => {
    const { owner, code } = await createOwnerCode();
    await owner.post('/join', { code }, { 'idempotency-key': 'key-1' });

    const response = await owner.post('/join', { code }, { 'idempotency-key': 'key-1' });

    expect(response.statusCode).toBe(200);
  });

  it('refuses a user with another phone number', async () => {
    const { code } = await createOwnerCode();
    const otherUser = await createTestUser(context);

    expect((await otherUser.post('/join', { code })).json()).toEqual(REFUSAL);
  });

  it('refuses a code after 7 days', async () => {
    const { owner, code } = await createOwnerCode();

    context.clock.advanceSeconds(7 * SECONDS_PER_DAY);

    expect((await owner.post('/join', { code })).json()).toEqual(REFUSAL);
  });

  it('refuses the code of a number that was replaced on the flat list', async () => {
    const { admin, flatId, owner, code } = await createOwnerCode();

    await admin.patch(`/flats/${flatId}`, { ownerPhone: generatePhone() });

    expect((await owner.post('/join', { code })).json()).toEqual(REFUSAL);
  });

  it('refuses a code that was reissued', async () => {
    const { admin, flatId, owner, code } = await createOwnerCode();

    await admin.post('/join-codes', { role: 'owner', flatId, phone: owner.identity.phone });

    expect((await owner.post('/join', { code })).json()).toEqual(REFUSAL);
  });

  it('accepts the code that is issued when a number is added to a flat', async () => {
    const { admin, flatId } = await createTestBuilding(context);
    const owner = await createTestUser(context);
    await admin.patch(`/flats/${flatId}`, { ownerPhone: owner.identity.phone });
    const { ownerCode } = (await admin.get(`/flats/${flatId}`)).json();

    const response = await owner.post('/join', { code: ownerCode.code });

    expect(response.statusCode).toBe(200);
  });

  it('returns 429 after 10 attempts', async () => {
    const { owner, code } = await createOwnerCode();
    await Promise.all(Array.from({ length: 10 }, () => owner.post('/join', { code: 'WRONG' })));

    expect((await owner.post('/join', { code })).statusCode).toBe(429);
  });
});

describe('POST /flats/:id/join', () => {
  it('makes the admin the listed owner of a flat without a number', async () => {
    const building = await createTestBuilding(context);

    await building.admin.post(`/flats/${building.flatId}/join`);

    expect(await getHousehold(building)).toMatchObject({
      ownerName: 'Test Admin',
      ownerPhone: building.admin.identity.phone,
      residents: [{ role: 'owner', isCoOwner: false }],
      ownerInvites: [],
    });
  });

  it('makes the admin a co-owner of a flat listed under another number', async () => {
    const ownerPhone = generatePhone();
    const building = await createTestBuilding(context, { flats: [{ number: '101', ownerPhone }] });

    await building.admin.post(`/flats/${building.flatId}/join`);

    expect(await getHousehold(building)).toMatchObject({
      ownerPhone,
      residents: [{ role: 'owner', isCoOwner: true }],
      ownerInvites: [{ phone: ownerPhone }],
    });
  });

  it('adds one membership when it is repeated', async () => {
    const building = await createTestBuilding(context);
    await building.admin.post(`/flats/${building.flatId}/join`);

    await building.admin.post(`/flats/${building.flatId}/join`);

    expect((await getHousehold(building)).residents).toHaveLength(1);
  });
});
