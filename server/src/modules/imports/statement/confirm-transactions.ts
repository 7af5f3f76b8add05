import { getCalendarDate } from '../../../common/calendar.ts';
import type { UserWriteContext } from '../../../database/building-transaction.ts';
import { bankTransactions } from '../../../database/schema/imports.ts';
import { equalsAny, insertRows } from '../../../database/sql.ts';
import { confirmClaims } from '../../claims/confirm-claims.ts';
import type { ClaimResult } from '../../claims/schemas.ts';
import { listFlats } from '../../flats/queries.ts';
import { indexBooks } from '../matching/books.ts';
import { buildPayerHashes } from '../matching/narration.ts';
import { createRecords } from './create-records.ts';
import { planConfirmation, type PlanContext, type PlannedItem } from './plan-confirmation.ts';
import { loadBookRecords } from './queries.ts';
import type { Confirmation, ConfirmationResult } from './schemas.ts';

type Outcome = Omit<ConfirmationResult, 'fingerprint'> & { recordId?: string };

async function loadPlanContext(
  { transaction, building, now }: UserWriteContext,
  confirmation: Confirmation,
): Promise<PlanContext> {
  const records = await loadBookRecords(transaction, building.id, confirmation.items);
  const flats = await listFlats(transaction, building.id);
  return {
    books: indexBooks(records, confirmation.matchedRecordIds),
    flatLabels: new Map(flats.map(flat => [flat.id, flat.label])),
    startMonth: building.startMonth,
    today: getCalendarDate(now),
  };
}

function getOutcome(
  { operation }: PlannedItem,
  createdId: string | undefined,
  claimResults: Map<string, ClaimResult>,
): Outcome {
  switch (operation.type) {
    case 'create':
      return { status: 'recorded', recordId: createdId };
    case 'confirmClaim': {
      const { paymentId, errorCode } = claimResults.get(operation.claimId) ?? {};
      return paymentId
        ? { status: 'recorded', recordId: paymentId }
        : { status: 'failed', errorCode };
    }
    case 'link':
      return { status: 'already_recorded', recordId: operation.recordId };
    case 'skip':
      return { status: 'already_recorded' };
    case 'ignore':
      return { status: 'ignored' };
    case 'fail':
      return { status: 'failed', errorCode: operation.errorCode };
  }
}

async function storeTransactions(
  { transaction, building, actorId, now }: UserWriteContext,
  items: (PlannedItem & Outcome)[],
): Promise<void> {
  const replacedIds = items.flatMap(item => item.replacedId ?? []);
  const rows = items.map(
    ({ date, fingerprint, balanceFingerprint, ref, description, decision, recordId }) => ({
      buildingId: building.id,
      date,
      fingerprint,
      balanceFingerprint,
      hasReference: ref !== null,
      paymentId: decision.type === 'payment' ? recordId : null,
      expenseId: decision.type === 'expense' ? recordId : null,
      incomeId: decision.type === 'income' ? recordId : null,
      ...buildPayerHashes(decision.type === 'payment' ? description : ''),
      createdBy: actorId,
      createdAt: now,
    }),
  );

  await transaction.delete(bankTransactions).where(equalsAny(bankTransactions.id, replacedIds));
  await insertRows(transaction, bankTransactions, rows);
}

/** Returns one result per item, in order. A credit that matches a pending claim confirms the claim. */
export async function confirmTransactions(
  context: UserWriteContext,
  confirmation: Confirmation,
): Promise<ConfirmationResult[]> {
  const planContext = await loadPlanContext(context, confirmation);
  const plannedItems = planConfirmation(planContext, confirmation.items);

  const claimIds = plannedItems.flatMap(({ operation }) =>
    operation.type === 'confirmClaim' ? operation.claimId : [],
  );
  const claimResults = new Map(
    (await confirmClaims(context, claimIds)).map(result => [result.claimId, result]),
  );
  const newItems = plannedItems.filter(item => item.operation.type === 'create');
  const createdIds = await createRecords(context, newItems, planContext.flatLabels);

  const completedItems = plannedItems.map(item => ({
    ...item,
    ...getOutcome(item, createdIds.get(item.fingerprint), claimResults),
  }));
  await storeTransactions(
    context,
    completedItems.filter(item => item.recordId || item.status === 'ignored'),
  );
  return completedItems.map(({ fingerprint, status, errorCode }) => ({
    fingerprint,
    status,
    errorCode,
  }));
}
