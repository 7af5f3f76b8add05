import fc from 'fast-check';
import { expect, it } from 'vitest';
import { LIMITS } from '../../src/common/limits.ts';
import { calculateEqualShares } from '../../src/modules/splits/calculate-shares.ts';

it('returns equal shares that sum to any total', () => {
  const totals = fc.integer({ min: LIMITS.maxBulkItems, max: LIMITS.maxAmount });
  const participantCounts = fc.integer({ min: 1, max: LIMITS.maxBulkItems });

  fc.assert(
    fc.property(totals, participantCounts, (total, participantCount) => {
      const { shareAmount, lastShareAmount } = calculateEqualShares(total, participantCount);

      expect(shareAmount * (participantCount - 1) + lastShareAmount).toBe(total);
    }),
  );
});
