import type { Month } from '../../common/calendar.ts';
import { BadRequestError, ConflictError } from '../../common/errors.ts';
import { LIMITS } from '../../common/limits.ts';

export function assertStartMonth(startMonth: Month, firstMonth: Month, lastMonth: Month): void {
  if (startMonth < firstMonth || startMonth > lastMonth) {
    throw new BadRequestError(
      'start_month_out_of_range',
      `startMonth ${startMonth} is outside the range ${firstMonth} to ${lastMonth}`,
    );
  }
}

export function assertFlatCount(flatCount: number): void {
  const limit = LIMITS.maxFlatsPerBuilding;
  if (flatCount > limit) {
    const message = `Flat count ${flatCount} exceeds the limit of ${limit}`;
    throw new BadRequestError('flat_limit_exceeded', message, { limit });
  }
}

export function assertUniqueFlatNumbers(
  flats: { blockName?: string | null; number: string }[],
): void {
  const keys = new Set<string>();
  for (const { blockName, number } of flats) {
    const label = blockName ? `${blockName}-${number}` : number;
    const key = label.toLowerCase();
    if (keys.has(key)) {
      throw new ConflictError('flat_number_duplicate', `Flat "${label}" already exists`, { label });
    }
    keys.add(key);
  }
}
