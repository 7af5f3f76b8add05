import type { SubmitClaimData } from '../../src/shared/infrastructure/api/generated';
import type { TestServer } from './startTestServer';
import { createAdmin, createMember } from './testUsers';

export type UpiBuilding = Awaited<ReturnType<typeof createUpiBuilding>>;

export const TEST_UPI_ID = 'meadows@examplebank';

/** A building with a UPI ID, its admin, and the owner of A-101. */
export async function createUpiBuilding(server: TestServer) {
  const admin = await createAdmin(server);
  await admin.api.updateSettings({ query: admin.query, body: { upiId: TEST_UPI_ID } });
  return { admin, owner: await createMember(server, admin) };
}

/** By default ₹2,000 for the current month of A-101. */
export async function submitClaim(
  { admin, owner }: UpiBuilding,
  overrides: Partial<SubmitClaimData['body']> = {},
) {
  const body = { flatId: admin.flats[0]!.id, month: '2027-01', amount: 200_000, ...overrides };
  return (await owner.api.submitClaim({ query: owner.query, body })).data;
}

export async function listClaims({ admin }: UpiBuilding) {
  return (await admin.api.listClaims({ query: admin.query })).data.items;
}
