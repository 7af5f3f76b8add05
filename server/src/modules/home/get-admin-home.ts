import { getMonthOfDate, type CalendarDate } from '../../common/calendar.ts';
import type { Database } from '../../database/connection.ts';
import { getSetupProgress } from '../buildings/get-setup-progress.ts';
import { getBuilding } from '../buildings/queries.ts';
import { getPendingClaimSummary } from '../claims/queries.ts';
import { getCollectionSummary, getOverdueSummary } from '../collections/summaries.ts';
import { listEndingContracts } from '../contracts/queries.ts';
import { getFinances } from '../finances/queries.ts';
import { listLatestPayments } from '../payments/queries.ts';
import type { AdminHome } from './schemas.ts';

export async function getAdminHome(
  database: Database,
  buildingId: string,
  today: CalendarDate,
): Promise<AdminHome> {
  const month = getMonthOfDate(today);
  const [collection, overdue, finances, payments, pendingClaims, endingContracts, building] =
    await Promise.all([
      getCollectionSummary(database, buildingId, month),
      getOverdueSummary(database, buildingId, today),
      getFinances(database, buildingId, month),
      listLatestPayments(database, buildingId),
      getPendingClaimSummary(database, buildingId),
      listEndingContracts(database, buildingId, today),
      getBuilding(database, buildingId),
    ]);

  return {
    month,
    collection,
    overdue,
    finances,
    recentPayments: payments,
    pendingClaims,
    endingContracts,
    hasUpiId: building.upiId !== null,
    setup: await getSetupProgress(database, building, today),
  };
}
