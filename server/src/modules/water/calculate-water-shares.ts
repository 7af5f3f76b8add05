import { sumBy } from '../../common/arrays.ts';
import { convertToThousandths } from '../readings/consumption.ts';

/**
 * Splits `totalCost` in proportion to `consumptions`, or equally if all are 0. Shares are rounded
 * down, and the remainder goes to the last flat that shares the cost.
 */
export function calculateWaterShares(totalCost: number, consumptions: number[]): number[] {
  const isEqualSplit = consumptions.every(consumption => consumption === 0);
  const weights = consumptions.map(consumption =>
    isEqualSplit ? 1n : BigInt(convertToThousandths(consumption)),
  );
  const totalWeight = weights.reduce((total, weight) => total + weight, 0n);

  const amounts = weights.map(weight => Number((BigInt(totalCost) * weight) / totalWeight));
  const remainder = totalCost - sumBy(amounts, amount => amount);
  const lastSharingIndex = weights.findLastIndex(weight => weight > 0n);
  return amounts.map((amount, index) => (index === lastSharingIndex ? amount + remainder : amount));
}
