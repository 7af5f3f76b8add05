import { readBody, type ApiClient } from '../../dev/api-client.ts';
import type { Claim, ClaimResult, PendingClaim } from '../../src/modules/claims/schemas.ts';
import type { ResidentHome } from '../../src/modules/home/schemas.ts';
import { addTestMember, createTestBuilding, DUE_AMOUNT, listItems } from '../support/buildings.ts';
import { CURRENT_MONTH, type TestContext } from '../support/context.ts';

interface Claimant {
  owner: ApiClient;
  flatId: string;
}

/** `owner` is the owner of the first flat. */
export async function createBuildingWithOwner(context: TestContext, overrides: object = {}) {
  const building = await createTestBuilding(context, overrides);
  return { ...building, owner: await addTestMember(building, 'owner') };
}

/** By default one month's due. */
export function postClaim({ owner, flatId }: Claimant, overrides: object = {}, headers = {}) {
  return owner.post(
    '/claims',
    { flatId, month: CURRENT_MONTH, amount: DUE_AMOUNT, ...overrides },
    headers,
  );
}

export function submitClaim(claimant: Claimant, overrides: object = {}) {
  return readBody<Claim>(postClaim(claimant, overrides));
}

async function postResolution(admin: ApiClient, url: string, body: object) {
  return (await readBody<{ results: ClaimResult[] }>(admin.post(url, body))).results;
}

export function confirmClaims(admin: ApiClient, claims: Claim[]) {
  return postResolution(admin, '/claims/confirm', { claimIds: claims.map(claim => claim.id) });
}

export function rejectClaims(admin: ApiClient, claims: Claim[], reason?: string) {
  return postResolution(admin, '/claims/reject', {
    claimIds: claims.map(claim => claim.id),
    reason,
  });
}

export function listPendingClaims(admin: ApiClient) {
  return listItems<PendingClaim>(admin, '/claims/pending');
}

export function getResidentHome(client: ApiClient) {
  return readBody<ResidentHome>(client.get('/home/resident'));
}
