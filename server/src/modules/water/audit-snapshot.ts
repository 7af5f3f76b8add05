import type { AuditSnapshot } from '../../database/schema/audit.ts';
import type { WaterBill } from './schemas.ts';

export function buildWaterBillSnapshot(bill: WaterBill): AuditSnapshot {
  const { month, billingMonth, totalCost, totalConsumption, flatCount, reversed } = bill;
  return { month, billingMonth, totalCost, totalConsumption, flatCount, reversed };
}
