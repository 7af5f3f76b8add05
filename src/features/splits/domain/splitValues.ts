import {
  formatRupees,
  parseAmount,
  parseValidAmount,
  sumAmounts,
} from '../../../shared/domain/money';
import type {
  CreateSplitData,
  Split,
  SplitMethod,
  SplitParticipant,
} from '../../../shared/infrastructure/api/generated';
import { LIMITS } from '../../../shared/infrastructure/api/generated/constants.gen';

export interface SplitValues {
  title: string;
  total: string;
  method: SplitMethod;
}

export interface DraftShare {
  userId: string;
  /** Ignored when the method is `equal`. */
  amountText: string;
}

export type DraftProblem =
  { kind: 'noNeighbour' | 'amountMissing' } | { kind: 'over' | 'under'; difference: number };

export function buildSplitValues(split: Split | undefined): SplitValues {
  return split
    ? { title: split.title, total: formatRupees(split.total), method: split.method }
    : { title: '', total: '', method: 'equal' };
}

export function buildSplitBody(
  { title, total, method }: SplitValues,
  draftShares: DraftShare[],
): CreateSplitData['body'] {
  const fields = { title, total: parseValidAmount(total) };
  if (method === 'equal') {
    return { ...fields, method, shares: draftShares.map(({ userId }) => ({ userId })) };
  }

  const shares = draftShares.map(({ userId, amountText }) => ({
    userId,
    amount: parseValidAmount(amountText),
  }));
  return { ...fields, method, shares };
}

/** Returns paise, or 0 when `amountText` is not a valid amount. */
export function parseShareAmount(amountText: string): number {
  const amount = parseAmount(amountText) ?? 0;
  return amount <= LIMITS.maxAmount ? amount : 0;
}

/** Returns what blocks saving, or null. */
export function findDraftProblem(
  { total, method }: Omit<SplitValues, 'title'>,
  shares: DraftShare[],
  creatorId: string,
): DraftProblem | null {
  if (shares.every(share => share.userId === creatorId)) {
    return { kind: 'noNeighbour' };
  }
  if (method === 'equal') {
    return null;
  }

  const amounts = shares.map(share => parseShareAmount(share.amountText));
  const excess = sumAmounts(amounts, amount => amount) - parseShareAmount(total);
  if (excess !== 0) {
    return { kind: excess > 0 ? 'over' : 'under', difference: Math.abs(excess) };
  }
  return amounts.includes(0) ? { kind: 'amountMissing' } : null;
}

/** Existing participants keep their order, so an edit does not move the rounding remainder. */
export function listCandidates(
  members: SplitParticipant[],
  existingParticipants: SplitParticipant[],
  creatorId: string,
): SplitParticipant[] {
  const creator = members.filter(member => member.userId === creatorId);
  const candidates = [...existingParticipants, ...creator, ...members];
  return [...new Map(candidates.map(candidate => [candidate.userId, candidate])).values()];
}
