import { sumBy } from '../../src/common/arrays.ts';
import {
  addMonths,
  getDateInMonth,
  getMonthOfDate,
  listMonths,
  type Month,
} from '../../src/common/calendar.ts';
import type { WaterMonth, WaterPreview } from '../../src/modules/water/schemas.ts';
import { readBody } from '../api-client.ts';
import type { DemoBuilding, SeedEvent } from './demo-building.ts';

/** The first month is the baseline, the last is unposted, and those between are billed. */
const MONTH_COUNT = 4;
const LAST_MONTH_INDEX = MONTH_COUNT - 1;

const VACANT_FLAT = 'A-104';
const UNREAD_FLAT = 'A-103';
const REPLACED_METER = { flatLabel: 'B-201', reading: 15 };
const LEAK = { flatLabel: 'A-302', extraUnits: 31 };

function calculateRegularReading(flatIndex: number, monthIndex: number): number {
  const baseline = 380 + ((flatIndex * 317) % 900);
  const elapsedMonthIndexes = Array.from({ length: monthIndex }, (_, index) => index);
  return (
    baseline +
    sumBy(elapsedMonthIndexes, index => 10 + ((flatIndex * 7) % 13) + ((flatIndex + index * 3) % 5))
  );
}

function calculateDemoReading(
  flatLabel: string,
  flatIndex: number,
  monthIndex: number,
): number | null {
  const reading = calculateRegularReading(flatIndex, flatLabel === VACANT_FLAT ? 0 : monthIndex);
  if (monthIndex < LAST_MONTH_INDEX) {
    return reading;
  }

  switch (flatLabel) {
    case UNREAD_FLAT:
      return null;
    case REPLACED_METER.flatLabel:
      return REPLACED_METER.reading;
    case LEAK.flatLabel:
      return reading + LEAK.extraUnits;
    default:
      return reading;
  }
}

function saveDemoReadings(
  { admin, flats }: DemoBuilding,
  month: Month,
  monthIndex: number,
): Promise<unknown> {
  const items = flats
    .map((flat, flatIndex) => ({
      flatId: flat.id,
      reading: calculateDemoReading(flat.label, flatIndex, monthIndex),
    }))
    .filter(item => item.reading !== null);
  return readBody(admin.post('/readings/bulk', { month, items }));
}

async function postDemoBill({ admin }: DemoBuilding, month: Month): Promise<void> {
  const { expenseAmount } = await readBody<WaterMonth>(admin.get('/water', { month }));
  const cost = { month, totalCost: expenseAmount };
  const { previewHash } = await readBody<WaterPreview>(admin.post('/water/preview', cost));
  await readBody(admin.post('/water/post', { ...cost, previewHash }));
}

/** Each bill is posted on the 1st of the next month, so that month's payments cover it. */
export function listWaterEvents(building: DemoBuilding): SeedEvent[] {
  const currentMonth = getMonthOfDate(building.today);
  const months = listMonths(addMonths(currentMonth, -MONTH_COUNT), addMonths(currentMonth, -1));

  return months.map((month, monthIndex) => ({
    date: getDateInMonth(addMonths(month, 1), 1),
    run: async () => {
      await saveDemoReadings(building, month, monthIndex);
      if (monthIndex > 0 && monthIndex < LAST_MONTH_INDEX) {
        await postDemoBill(building, month);
      }
    },
  }));
}
