import { describe, expect, it } from 'vitest';
import { addTestMember, createTestBuilding } from '../support/buildings.ts';
import { runJobsOn, setUpTestContext } from '../support/context.ts';
import { buildExpense, createContract, createExpense } from '../support/expenses.ts';
import { uploadPhoto } from '../support/files.ts';

const context = setUpTestContext();
const RECORD_FACTORIES = { expense: createExpense, contract: createContract };

async function createAttachment(ownerType: keyof typeof RECORD_FACTORIES) {
  const building = await createTestBuilding(context);
  const fileId = await uploadPhoto(building.admin);
  const { id: ownerId } = await RECORD_FACTORIES[ownerType](building, { fileId });
  return { building, admin: building.admin, fileId, ownerId };
}

describe('downloading an attachment', () => {
  it.each([
    ['expense', 'admin', 200],
    ['expense', 'tenant', 200],
    ['expense', 'caretaker', 404],
    ['contract', 'admin', 200],
    ['contract', 'owner', 404],
    ['contract', 'caretaker', 404],
  ] as const)('of the %s as the %s returns %i', async (ownerType, role, expectedStatus) => {
    const { building, fileId } = await createAttachment(ownerType);
    const member = await addTestMember(building, role);

    expect((await member.get(`/files/${fileId}`)).statusCode).toBe(expectedStatus);
  });

  it('returns 404 in another building', async () => {
    const { fileId } = await createAttachment('expense');
    const { admin } = await createTestBuilding(context);

    expect((await admin.get(`/files/${fileId}`)).statusCode).toBe(404);
  });

  it.each([
    ['admin', 200],
    ['owner', 404],
  ] as const)('of a deleted expense as the %s returns %i', async (role, expectedStatus) => {
    const { building, admin, fileId, ownerId } = await createAttachment('expense');
    const member = await addTestMember(building, role);

    await admin.delete(`/expenses/${ownerId}`, { version: 1 });

    expect((await member.get(`/files/${fileId}`)).statusCode).toBe(expectedStatus);
  });

  it('moves from a replaced bill to its replacement', async () => {
    const { building, admin, fileId, ownerId } = await createAttachment('expense');
    const owner = await addTestMember(building, 'owner');
    const newFileId = await uploadPhoto(admin);

    await admin.patch(`/expenses/${ownerId}`, { version: 1, fileId: newFileId });

    expect((await owner.get(`/files/${fileId}`)).statusCode).toBe(404);
    expect((await owner.get(`/files/${newFileId}`)).statusCode).toBe(200);
  });

  it.each(['replaced', 'removed'])('of a %s bill stays possible for admins only', async change => {
    const { building, admin, fileId, ownerId } = await createAttachment('expense');
    const secondAdmin = await addTestMember(building, 'admin');
    const owner = await addTestMember(building, 'owner');
    const newFileId = change === 'replaced' ? await uploadPhoto(admin) : null;
    await admin.patch(`/expenses/${ownerId}`, { version: 1, fileId: newFileId });

    await runJobsOn(context, '2027-03-01');

    expect((await secondAdmin.get(`/files/${fileId}`)).statusCode).toBe(200);
    expect((await owner.get(`/files/${fileId}`)).statusCode).toBe(404);
  });

  it('works after unattached files have expired', async () => {
    const { admin, fileId } = await createAttachment('expense');

    await runJobsOn(context, '2027-03-01');

    expect((await admin.get(`/files/${fileId}`)).statusCode).toBe(200);
  });

  it('returns 404 once the file of a deleted contract has expired', async () => {
    const { admin, fileId, ownerId } = await createAttachment('contract');
    await admin.delete(`/contracts/${ownerId}`, { version: 1 });

    await runJobsOn(context, '2027-03-01');

    expect((await admin.get(`/files/${fileId}`)).statusCode).toBe(404);
  });
});

describe('attaching a file', () => {
  it("refuses another user's upload", async () => {
    const building = await createTestBuilding(context);
    const fileId = await uploadPhoto(await addTestMember(building, 'owner'));

    const response = await building.admin.post('/expenses', buildExpense({ fileId }));

    expect(response.statusCode).toBe(404);
  });

  it("refuses another record's file", async () => {
    const { admin, fileId } = await createAttachment('contract');

    const response = await admin.post('/expenses', buildExpense({ fileId }));

    expect(response.statusCode).toBe(404);
  });

  it("lets a second admin keep the record's own file", async () => {
    const { building, fileId, ownerId } = await createAttachment('expense');
    const secondAdmin = await addTestMember(building, 'admin');

    const response = await secondAdmin.patch(`/expenses/${ownerId}`, {
      version: 1,
      fileId,
      amount: 1,
    });

    expect(response.json()).toMatchObject({ fileId, amount: 1 });
  });
});
