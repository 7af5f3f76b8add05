import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { sumBy } from '../../src/common/arrays.ts';
import { LIMITS } from '../../src/common/limits.ts';
import { calculateConsumption } from '../../src/modules/readings/consumption.ts';
import { readingValueSchema } from '../../src/modules/readings/schemas.ts';
import { calculateWaterShares } from '../../src/modules/water/calculate-water-shares.ts';
import { calculateWaterDueDate } from '../../src/modules/water/rules.ts';

const unitsArbitrary = fc.oneof(
  fc.constant(0),
  fc.integer({ min: 0, max: LIMITS.maxMeterReading * 1_000 }).map(value => value / 1_000),
);
const costArbitrary = fc.integer({ min: 1, max: LIMITS.maxAmount });
const consumptionsArbitrary = fc.array(unitsArbitrary, {
  minLength: 1,
  maxLength: 200,
  size: 'max',
});

describe('calculateWaterShares', () => {
  it.each([
    { totalCost: 400_000, consumptions: [10, 30], expectedShares: [100_000, 300_000] },
    { totalCost: 200_000, consumptions: [1, 1, 1, 0], expectedShares: [66_666, 66_666, 66_668, 0] },
    { totalCost: 10_000, consumptions: [0, 0, 0], expectedShares: [3_333, 3_333, 3_334] },
    { totalCost: 60_000, consumptions: [0.1, 0.2, 0.3], expectedShares: [10_000, 20_000, 30_000] },
    { totalCost: 1, consumptions: [5, 5, 0], expectedShares: [0, 1, 0] },
  ])(
    'splits $totalCost paise over $consumptions',
    ({ totalCost, consumptions, expectedShares }) => {
      expect(calculateWaterShares(totalCost, consumptions)).toEqual(expectedShares);
    },
  );

  it('returns non-negative integers that sum to totalCost', () => {
    fc.assert(
      fc.property(costArbitrary, consumptionsArbitrary, (totalCost, consumptions) => {
        const shares = calculateWaterShares(totalCost, consumptions);

        expect(shares.every(share => Number.isInteger(share) && share >= 0)).toBe(true);
        expect(sumBy(shares, share => share)).toBe(totalCost);
      }),
      { numRuns: 1_000 },
    );
  });
});

describe('calculateConsumption', () => {
  const previous = { reading: 950, oldMeterFinal: null, newMeterFirst: null };

  it('adds the use of the old and the new meter', () => {
    const current = { oldMeterFinal: 960, newMeterFirst: 0, reading: 15 };

    expect(calculateConsumption(previous, current).consumption).toBe(25);
  });

  it.each([
    { oldMeterFinal: 949, newMeterFirst: 0, reading: 15 },
    { oldMeterFinal: 960, newMeterFirst: 16, reading: 15 },
  ])('blocks a replacement in which one meter decreased: %o', current => {
    expect(calculateConsumption(previous, current).blockReason).toBe('reading_decreased');
  });
});

describe('readingValueSchema', () => {
  it('accepts every reading with up to three decimals', () => {
    fc.assert(
      fc.property(unitsArbitrary, units => {
        expect(readingValueSchema.parse(units)).toBe(units);
      }),
    );
  });

  it.each([-1, 1.0005, LIMITS.maxMeterReading + 1, '12'])('rejects %o', value => {
    expect(readingValueSchema.safeParse(value).success).toBe(false);
  });
});

describe('calculateWaterDueDate', () => {
  it.each([
    ['2026-12-31', 10, '2027-01-10'],
    ['2027-01-01', 10, '2027-02-10'],
    ['2027-01-12', 28, '2027-01-28'],
    ['2027-01-28', 5, '2027-03-05'],
  ])('for posting on %s with dueDay %i returns %s', (postedOn, dueDay, expectedDate) => {
    expect(calculateWaterDueDate(postedOn, dueDay)).toBe(expectedDate);
  });
});
