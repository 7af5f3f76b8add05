import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { pushDevices } from '../../src/database/schema/notifications.ts';
import {
  addTestMember,
  createTestBuilding,
  createTestUser,
  listItems,
} from '../support/buildings.ts';
import { setUpTestContext } from '../support/context.ts';
import { recordPayment } from '../support/ledger.ts';
import { createInvite, JOIN_REFUSAL, joinWithInvite, listBuildings } from '../support/members.ts';
import { requestCode, signIn } from '../support/sign-in.ts';

const context = setUpTestContext();

async function listTablesContaining(text: string) {
  const { rows } = await context.database.execute<{ name: string }>(sql`
    select tablename as name from pg_tables
    where schemaname = 'public' and position(${text} in
      query_to_xml(format('table %I.%I', schemaname, tablename), true, false, '')::text) > 0
    order by tablename
  `);
  return rows.map(row => row.name);
}

/** Has a listed number, an email, a notification, a device, an unused code and an SMS challenge. */
async function createActiveOwner() {
  const building = await createTestBuilding(context);
  const owner = await joinWithInvite(building, { role: 'owner' });
  const { userId, phone } = owner.identity;

  await owner.patch('/me', { email: `${userId}@example.com` });
  await recordPayment(building);
  await context.database.insert(pushDevices).values({ token: userId, userId });
  await createInvite(await createTestBuilding(context), { role: 'owner', invitee: owner });
  await requestCode(context, phone);
  return owner;
}

describe('DELETE /me', () => {
  it('erases the phone number and email from every table', async () => {
    const owner = await createActiveOwner();

    await owner.delete('/me');

    expect(await listTablesContaining(owner.identity.phone)).toEqual([]);
    expect(await listTablesContaining('@example.com')).toEqual([]);
  });

  it('leaves the user id only in the records of the building', async () => {
    const owner = await createActiveOwner();

    await owner.delete('/me');

    expect(await listTablesContaining(owner.identity.userId)).toEqual([
      'audit_entries',
      'memberships',
      'users',
    ]);
  });

  it('ends the sessions of a user without a building', async () => {
    const user = await createTestUser(context);

    await user.delete('/me');

    expect((await user.get('/me')).statusCode).toBe(401);
  });

  it('lets the number sign in again as a new user', async () => {
    const user = await createTestUser(context);
    await user.delete('/me');

    const result = await signIn(context, user.identity.phone);

    expect(result.user.id).not.toBe(user.identity.userId);
  });

  it('keeps the payments that the user recorded', async () => {
    const building = await createTestBuilding(context);
    const otherAdmin = await addTestMember(building, 'admin');
    const { id } = await recordPayment(building);

    await building.admin.delete('/me');

    expect(await listItems(otherAdmin, '/payments')).toMatchObject([{ id }]);
  });

  it('refuses the last admin of a building with other members, and changes nothing', async () => {
    const building = await createTestBuilding(context);
    await addTestMember(building, 'owner');
    await joinWithInvite(await createTestBuilding(context), {
      role: 'owner',
      invitee: building.admin,
    });

    const response = await building.admin.delete('/me');

    expect(response.json()).toMatchObject({
      code: 'handover_required',
      details: { buildingName: 'Test Residency' },
    });
    expect(await listBuildings(building.admin)).toHaveLength(2);
  });

  it('revokes every code of a building whose only member was the user', async () => {
    const building = await createTestBuilding(context);
    const invite = await createInvite(building, { role: 'owner' });

    await building.admin.delete('/me');

    expect((await invite.redeemCode()).json()).toEqual(JOIN_REFUSAL);
  });

  it('lets one of two concurrent admins succeed', async () => {
    const building = await createTestBuilding(context);
    const admins = [building.admin, await addTestMember(building, 'admin')];
    await addTestMember(building, 'owner');

    const responses = await Promise.all(admins.map(admin => admin.delete('/me')));

    expect(responses.map(response => response.statusCode).sort()).toEqual([204, 409]);
  });
});
