import { BadRequestError } from '../../common/errors.ts';
import type { UserWriteContext } from '../../database/building-transaction.ts';
import type { RequestRow } from '../../database/schema/requests.ts';
import { createExpense } from '../expenses/insert-expenses.ts';
import { updateExpenses } from '../expenses/update-expenses.ts';
import type { MaintenanceRequest, RequestChanges } from './schemas.ts';

/** Creates or updates the linked expense if there is one, and returns the request's own columns. */
export async function recordCost(
  context: UserWriteContext,
  request: MaintenanceRequest,
  changes: RequestChanges,
): Promise<Pick<RequestRow, 'vendorId' | 'cost' | 'expenseId'>> {
  const { cost = request.cost, vendorId = request.vendor?.id ?? null } = changes;

  function getExpenseAmount(): number {
    if (cost === null) {
      throw new BadRequestError(
        'request_cost_required',
        `Request ${request.id} needs a cost to have an expense`,
      );
    }
    return cost;
  }

  if (request.expense) {
    const { id } = request.expense;
    if (changes.cost !== undefined || changes.vendorId !== undefined) {
      await updateExpenses(context, [
        { id, amount: getExpenseAmount(), vendorId, version: changes.expenseVersion },
      ]);
    }
    return { vendorId, cost: null, expenseId: id };
  }

  if (changes.expense) {
    const { id } = await createExpense(context, {
      ...changes.expense,
      category: 'repair',
      amount: getExpenseAmount(),
      vendorId,
    });
    return { vendorId, cost: null, expenseId: id };
  }

  return { vendorId, cost, expenseId: null };
}
