import type {
  BankConfirmationResult,
  NilayamApi,
} from '../../../shared/infrastructure/api/generated';
import type { ReviewRow } from '../domain/statementRows';

/** Keeps each request below the limit of a JSON body. */
const BATCH_SIZE = 500;

interface ConfirmationRequest {
  buildingId: string;
  idempotencyKey: string;
  /** Every row of the statement. The selected ones are confirmed. */
  rows: ReviewRow[];
}

export async function confirmInBatches(
  api: NilayamApi,
  { buildingId, idempotencyKey, rows }: ConfirmationRequest,
): Promise<BankConfirmationResult[]> {
  const items = rows.flatMap(({ decision, ...row }) =>
    decision && row.isSelected
      ? { ...row, decision, allowSimilarPayment: row.errorCode === 'statement_similar_payment' }
      : [],
  );
  const matchedRecordIds = rows.flatMap(row => row.matchedRecordId ?? []);
  const results: BankConfirmationResult[] = [];

  for (let offset = 0; offset < items.length; offset += BATCH_SIZE) {
    const { data } = await api.confirmBankTransactions({
      query: { buildingId },
      headers: { 'idempotency-key': `${idempotencyKey}:${offset}` },
      body: { items: items.slice(offset, offset + BATCH_SIZE), matchedRecordIds },
    });
    results.push(...data.results);
  }
  return results;
}
