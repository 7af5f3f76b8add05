import type { Instant } from '../../common/calendar.ts';
import { ForbiddenError, NotFoundError } from '../../common/errors.ts';
import type { MembershipRole, memberships } from '../../database/schema/members.ts';

export const BUILDING_ROLES = ['admin', 'resident', 'caretaker'] as const;

const EARLIEST_INSTANT = new Date(0).toISOString();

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

export function assertIsAdmin(member: Member): void {
  if (member.role !== 'admin') {
    throw new ForbiddenError(`Operation requires role admin, user has ${member.role}`);
  }
}

export function listOwnedFlatIds(member: Member): string[] {
  return member.memberships.flatMap(({ role, flatId }) =>
    role === 'owner' && flatId ? flatId : [],
  );
}

export function isFlatOwner(member: Member, flatId: string): boolean {
  return listOwnedFlatIds(member).includes(flatId);
}

function isFlatResident(member: Member, flatId: string): boolean {
  return member.memberships.some(membership => membership.flatId === flatId);
}

/** Requires that the member owns or rents the flat, even if they are an admin. */
export function assertOwnFlat(member: Member, flatId: string): void {
  if (!isFlatResident(member, flatId)) {
    throw new NotFoundError('Membership of flat', flatId);
  }
}

export function canReadFlat(member: Member, flatId: string): boolean {
  return member.role === 'admin' || isFlatResident(member, flatId);
}

export function assertCanReadFlat(member: Member, flatId: string): void {
  if (!canReadFlat(member, flatId)) {
    throw new NotFoundError('Flat', flatId);
  }
}

/** The earliest `createdAt` of the flat's payments, claims and requests that the member may read. */
export function getFlatHistoryStart(member: Member, flatId: string): Instant {
  assertCanReadFlat(member, flatId);
  if (member.role === 'admin') {
    return EARLIEST_INSTANT;
  }
  const membership = member.memberships.find(candidate => candidate.flatId === flatId);
  return membership?.historyStartsAt ?? EARLIEST_INSTANT;
}
