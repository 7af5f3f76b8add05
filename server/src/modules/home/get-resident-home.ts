import { sumBy } from '../../common/arrays.ts';
import {
  addSeconds,
  getCalendarMonth,
  SECONDS_PER_DAY,
  type Instant,
} from '../../common/calendar.ts';
import type { Database } from '../../database/connection.ts';
import type { OpenItem } from '../allocations/calculate-allocations.ts';
import { listUnallocatedPayments } from '../allocations/queries.ts';
import { getBuilding } from '../buildings/queries.ts';
import type { Claim } from '../claims/schemas.ts';
import { listUnpaidDues } from '../dues/queries.ts';
import type { Due } from '../dues/schemas.ts';
import { getFinances } from '../finances/queries.ts';
import type { Flat } from '../flats/schemas.ts';
import type { Member } from '../members/access.ts';
import {
  listMemberFlats,
  listRecentClaims,
  listRecentPayments,
  type PaymentRow,
} from './queries.ts';
import type { ResidentFlat, ResidentHome } from './schemas.ts';

const REJECTION_DISPLAY_SECONDS = 14 * SECONDS_PER_DAY;

/** The records of all of a member's flats. */
interface FlatRecords {
  dues: Due[];
  advances: OpenItem[];
  claims: Claim[];
  payments: PaymentRow[];
}

/** Every pending claim, and each rejection that no new claim or payment has followed. */
function selectOpenClaims(claims: Claim[], latestPaymentAt = ''): Claim[] {
  const latestClaimAt = claims.find(claim => claim.state !== 'withdrawn')?.createdAt ?? '';
  const latestActivityAt = latestClaimAt > latestPaymentAt ? latestClaimAt : latestPaymentAt;

  return claims.filter(
    ({ state, resolvedAt }) =>
      state === 'pending' || (state === 'rejected' && (resolvedAt ?? '') >= latestActivityAt),
  );
}

function buildResidentFlat(flat: Flat, records: FlatRecords, userId: string): ResidentFlat {
  const isOfFlat = (record: { flatId: string }): boolean => record.flatId === flat.id;
  const unpaidDues = records.dues.filter(isOfFlat);
  const payments = records.payments.filter(isOfFlat);
  const latestPayment = payments.find(payment => !payment.deleted);
  const claims = selectOpenClaims(records.claims.filter(isOfFlat), latestPayment?.createdAt);

  const unpaidAmount = sumBy(unpaidDues, due => due.remainingAmount);
  const claimedAmount = sumBy(claims, claim => (claim.state === 'pending' ? claim.amount : 0));

  return {
    flatId: flat.id,
    flatLabel: flat.label,
    flatNumber: flat.number,
    unpaidDues,
    unpaidAmount,
    payableAmount: Math.max(0, unpaidAmount - claimedAmount),
    advanceAmount: sumBy(records.advances.filter(isOfFlat), advance => advance.remainingAmount),
    dueDate: unpaidDues.map(due => due.dueDate).sort()[0] ?? null,
    claims: claims.map(claim => ({
      ...claim,
      canWithdraw: claim.state === 'pending' && claim.userId === userId,
    })),
    recentPayments: payments.map(payment => ({ ...payment, flatLabel: flat.label })),
  };
}

export async function getResidentHome(
  database: Database,
  member: Member,
  now: Instant,
): Promise<ResidentHome> {
  const { buildingId, userId } = member;
  const flatIds = [...new Set(member.memberships.flatMap(membership => membership.flatId ?? []))];
  const resolvedSince = addSeconds(now, -REJECTION_DISPLAY_SECONDS);

  const [building, finances, memberFlats, dues, advances, claims, payments] = await Promise.all([
    getBuilding(database, buildingId),
    getFinances(database, buildingId, getCalendarMonth(now)),
    listMemberFlats(database, buildingId, flatIds),
    listUnpaidDues(database, buildingId, flatIds),
    listUnallocatedPayments(database, buildingId, flatIds),
    listRecentClaims(database, member, { flatIds, resolvedSince }),
    listRecentPayments(database, member, flatIds),
  ]);

  const records = { dues, advances, claims, payments };
  return {
    upiId: building.upiId,
    flats: memberFlats.map(flat => buildResidentFlat(flat, records, userId)),
    finances,
  };
}
