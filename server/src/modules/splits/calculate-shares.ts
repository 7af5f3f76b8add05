import { sumBy } from '../../common/arrays.ts';
import { BadRequestError } from '../../common/errors.ts';
import type { EqualShares, NewSplit, ShareAmount } from './schemas.ts';

/** Rounds down and gives the remainder to the last participant. */
export function calculateEqualShares(total: number, participantCount: number): EqualShares {
  if (total < participantCount) {
    throw new BadRequestError(
      'split_total_too_small',
      `total ${total} is less than 1 paisa for each of ${participantCount} participants`,
    );
  }
  const shareAmount = Math.floor(total / participantCount);
  return { shareAmount, lastShareAmount: shareAmount + (total % participantCount) };
}

/** The returned amounts are positive and sum to `total`. */
export function calculateShares({ method, total, shares }: NewSplit): ShareAmount[] {
  if (method === 'equal') {
    const { shareAmount, lastShareAmount } = calculateEqualShares(total, shares.length);
    return shares.map(({ userId }, index) => ({
      userId,
      amount: index === shares.length - 1 ? lastShareAmount : shareAmount,
    }));
  }

  const shareSum = sumBy(shares, share => share.amount);
  if (shareSum !== total) {
    throw new BadRequestError('split_unbalanced', `shares sum to ${shareSum}, total is ${total}`, {
      difference: shareSum - total,
    });
  }
  return shares;
}
