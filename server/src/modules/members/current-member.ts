import { and, eq, ne } from 'drizzle-orm';
import { ConflictError, NotFoundError } from '../../common/errors.ts';
import type { UserWriteContext, WriteContext } from '../../database/building-transaction.ts';
import { memberships, type MembershipRole } from '../../database/schema/members.ts';
import { getBuildingRole, type Member } from './access.ts';

export async function findMember(
  { transaction, building }: WriteContext,
  userId: string,
): Promise<Member | null> {
  const rows = await transaction
    .select()
    .from(memberships)
    .where(
      and(
        eq(memberships.buildingId, building.id),
        eq(memberships.userId, userId),
        memberships.active,
      ),
    );
  if (rows.length === 0) {
    return null;
  }

  const role = getBuildingRole(rows.map(row => row.role));
  return { userId, buildingId: building.id, role, memberships: rows };
}

export async function getMember(context: WriteContext, userId: string): Promise<Member> {
  const member = await findMember(context, userId);
  if (!member) {
    throw new NotFoundError('Member', userId);
  }
  return member;
}

/** Reads the actor's roles under the building lock. `request.member` was read before the lock. */
export async function getActingMember(context: UserWriteContext): Promise<Member> {
  const actor = await findMember(context, context.actorId);
  if (!actor) {
    throw new NotFoundError('Building', context.building.id);
  }
  return actor;
}

export async function listOtherMemberRoles(
  { transaction, building }: WriteContext,
  userId: string,
): Promise<MembershipRole[]> {
  const rows = await transaction
    .selectDistinct({ role: memberships.role })
    .from(memberships)
    .where(
      and(
        eq(memberships.buildingId, building.id),
        ne(memberships.userId, userId),
        memberships.active,
      ),
    );
  return rows.map(row => row.role);
}

export async function assertIsNotLastAdmin(context: WriteContext, member: Member): Promise<void> {
  if (member.role !== 'admin') {
    return;
  }
  if (!(await listOtherMemberRoles(context, member.userId)).includes('admin')) {
    throw new ConflictError(
      'last_admin',
      `User ${member.userId} is the last admin of building ${member.buildingId}`,
    );
  }
}
