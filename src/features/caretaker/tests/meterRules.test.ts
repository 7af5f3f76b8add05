import type { CaretakerFlat } from '../../../shared/infrastructure/api/generated';
import {
  applyKey,
  findNextUnreadFlat,
  findReadingWarning,
  getDefaultReadingMonth,
} from '../domain/meter';

function buildFlat(overrides: Partial<CaretakerFlat> = {}): CaretakerFlat {
  return {
    id: 'a',
    label: '101',
    blockName: null,
    startMonth: '2026-06',
    readings: {},
    usualConsumption: null,
    ...overrides,
  };
}

describe('meter rules', () => {
  it.each([
    ['2027-01-05', [], '2026-12'],
    ['2027-01-05', ['2026-12'], '2027-01'],
    ['2027-01-06', [], '2027-01'],
    ['2026-06-02', [], '2026-06'],
  ])('on %s with posted months %j, defaults to %s', (today, postedMonths, expectedMonth) => {
    expect(getDefaultReadingMonth({ today, postedMonths, flats: [buildFlat()] })).toBe(
      expectedMonth,
    );
  });

  it.each([
    [99, 'belowPrevious'],
    [100, null],
    [120, null],
    [121, 'aboveUsual'],
  ])(
    'after 100 with a usual consumption of 10, a reading of %d gives warning %s',
    (reading, expectedWarning) => {
      const flat = buildFlat({ readings: { '2026-12': 100 }, usualConsumption: 10 });

      expect(findReadingWarning(flat, '2027-01', reading)).toBe(expectedWarning);
    },
  );

  it.each([
    ['0042', '42'],
    ['.5', '0.5'],
    ['1.2.345', '1.234'],
    ['1234567890', '123456789'],
  ])('turns the keys %s into %s', (keys, expectedText) => {
    expect([...keys].reduce(applyKey, '')).toBe(expectedText);
  });

  it('returns to a skipped flat after the last one', () => {
    const flats = [
      buildFlat({ id: 'a', readings: { '2027-01': 0 } }),
      buildFlat({ id: 'b' }),
      buildFlat({ id: 'c' }),
    ];

    expect(findNextUnreadFlat(flats, '2027-01', 'c')?.id).toBe('b');
  });
});
