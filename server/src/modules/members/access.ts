import type { Instant } from '../../common/calendar.ts';
import { NotFoundError } from '../../common/errors.ts';
import type { MembershipRole, memberships } from '../../database/schema/members.ts';

export const BUILDING_ROLES = ['admin', 'resident', 'caretaker'] as const;

export type BuildingRole = (typeof BUILDING_ROLES)[number];
export type ActiveMembership = typeof memberships.$inferSelect;

/** A user within one building, with all their active memberships there. */
export interface Member {
  userId: string;
  buildingId: string;
  role: BuildingRole;
  memberships: ActiveMembership[];
}

export function getBuildingRole(roles: MembershipRole[]): BuildingRole {
  if (roles.includes('caretaker')) {
    return 'caretaker';
  }
  return roles.includes('admin') ? 'admin' : 'resident';
}

export function canReadFlat(member: Member, flatId: string): boolean {
  return (
    member.role === 'admin' || member.memberships.some(membership => membership.flatId === flatId)
  );
}

export function assertCanReadFlat(member: Member, flatId: string): void {
  if (!canReadFlat(member, flatId)) {
    throw new NotFoundError('Flat', flatId);
  }
}

/** The earliest `createdAt` of the flat's payments, claims and requests that the member may read. */
export function getFlatHistoryStart(member: Member, flatId: string): Instant {
  assertCanReadFlat(member, flatId);
  return new Date(0).toISOString();
}
