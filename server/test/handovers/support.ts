import { readBody, type ApiClient } from '../../dev/api-client.ts';
import type { CreatedHandover } from '../../src/modules/handovers/schemas.ts';

export function sendHandover(
  admin: ApiClient,
  successor: ApiClient,
  headers?: Record<string, string>,
) {
  return admin.post('/handover', { toUserId: successor.identity.userId }, headers);
}

export function createHandover(admin: ApiClient, successor: ApiClient) {
  return readBody<CreatedHandover>(sendHandover(admin, successor));
}
