import type { Household, Invite, JoinCodeRole } from '../../../shared/infrastructure/api/generated';

export interface FlatReference {
  id: string;
  label: string;
}

/** The role that a code grants. A caretaker has no flat. */
export type InviteTarget = { role: JoinCodeRole; flat?: FlatReference };

export interface Invitee extends InviteTarget {
  phone: string;
  /** Absent for a listed owner whose code was revoked, or who has left. */
  invite?: Invite;
}

/** Returns the listed owner if they left or were removed, and have not been invited again. */
export function findFormerOwner(household: Household): Invitee | null {
  const { ownerPhone: phone, ownerInvites, hasListedOwnerLeft, archived } = household;
  const isInvited = ownerInvites.some(invite => invite.phone === phone);
  if (!phone || !hasListedOwnerLeft || isInvited || archived) {
    return null;
  }
  return { role: 'owner', flat: household, phone };
}

/** Returns the listed owner until they join. */
export function findListedInvitee(household: Household): Invitee | null {
  const { ownerPhone: phone, residents, ownerInvites } = household;
  const hasJoined = residents.some(
    resident => resident.role === 'owner' && resident.phone === phone,
  );
  if (!phone || hasJoined || household.archived || findFormerOwner(household)) {
    return null;
  }
  return {
    role: 'owner',
    flat: household,
    phone,
    invite: ownerInvites.find(invite => invite.phone === phone),
  };
}

export function buildInvitees(target: InviteTarget, invites: Invite[]): Invitee[] {
  return invites.map(invite => ({ ...target, phone: invite.phone, invite }));
}

/** The listed owner comes before the co-owners. */
export function listOwnerInvitees(household: Household): Invitee[] {
  const listedInvitee = findListedInvitee(household);
  const coOwnerInvites = household.ownerInvites.filter(
    ({ phone }) => phone !== household.ownerPhone,
  );
  const coOwners = buildInvitees({ role: 'owner', flat: household }, coOwnerInvites);
  return listedInvitee ? [listedInvitee, ...coOwners] : coOwners;
}
