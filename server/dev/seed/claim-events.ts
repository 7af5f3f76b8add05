import {
  addDays,
  addMonths,
  getDateInMonth,
  getMonthOfDate,
  type CalendarDate,
} from '../../src/common/calendar.ts';
import type { Claim } from '../../src/modules/claims/schemas.ts';
import type { FlatBalance } from '../../src/modules/dues/schemas.ts';
import { readBody } from '../api-client.ts';
import { getDemoFlat, type DemoBuilding, type SeedEvent } from './demo-building.ts';

interface DemoClaim {
  flatLabel: string;
  paidOn: CalendarDate;
  ref?: string;
  amount?: number;
}

const CLAIM_AMOUNT = 250_000;

const PENDING_CLAIMS = [
  { flatLabel: 'B-203', ageInDays: 3, ref: '700945518262' },
  { flatLabel: 'A-201', ageInDays: 1 },
  { flatLabel: 'A-102', ageInDays: 0, ref: '701263094471' },
];

function submitClaim(
  building: DemoBuilding,
  { flatLabel, paidOn, ref, amount = CLAIM_AMOUNT }: DemoClaim,
): Promise<Claim> {
  const flat = getDemoFlat(building, flatLabel);
  const owner = building.memberClients.get(flat.ownerPhone ?? '');
  if (!owner) {
    throw new Error(`The owner of demo flat ${flatLabel} has not joined`);
  }
  const month = getMonthOfDate(paidOn);
  return readBody(owner.post('/claims', { flatId: flat.id, month, amount, paidOn, ref }));
}

function buildResolutionEvent(
  building: DemoBuilding,
  { action, reason, ...claim }: DemoClaim & { action: 'confirm' | 'reject'; reason?: string },
): SeedEvent {
  async function resolveClaim(): Promise<void> {
    const balanceUrl = `/flats/${getDemoFlat(building, claim.flatLabel).id}/balance`;
    const { unpaidAmount } = await readBody<FlatBalance>(building.admin.get(balanceUrl));
    const { id } = await submitClaim(building, { ...claim, amount: unpaidAmount });
    await readBody(building.admin.post(`/claims/${action}`, { claimIds: [id], reason }));
  }
  return { date: claim.paidOn, run: resolveClaim };
}

export function listClaimEvents(building: DemoBuilding): SeedEvent[] {
  const { admin, startMonth, today } = building;
  const firstDate = getDateInMonth(getMonthOfDate(today), 1);
  const previousMonth = addMonths(getMonthOfDate(today), -1);

  const pendingEvents = PENDING_CLAIMS.map(({ ageInDays, ...claim }) => {
    const date = addDays(today, -ageInDays);
    const paidOn = date < firstDate ? firstDate : date;
    return { date: today, run: () => submitClaim(building, { ...claim, paidOn }) };
  });

  return [
    {
      date: getDateInMonth(startMonth, 1),
      run: () => readBody(admin.patch('/settings', { upiId: 'lakeview@examplebank' })),
    },
    buildResolutionEvent(building, {
      action: 'confirm',
      flatLabel: 'B-302',
      paidOn: getDateInMonth(previousMonth, 4),
      ref: '633807215590',
    }),
    buildResolutionEvent(building, {
      action: 'reject',
      flatLabel: 'A-104',
      paidOn: getDateInMonth(previousMonth, 18),
      reason: 'Not received in the bank',
    }),
    ...pendingEvents,
  ];
}
