import { useTranslation } from 'react-i18next';
import { useBuilding } from '../../../shared/application/buildingContext';
import { joinDetails } from '../../../shared/domain/text';
import { useApi } from '../../../shared/infrastructure/api/apiContext';
import type { BankConfirmationResult } from '../../../shared/infrastructure/api/generated';
import {
  useApiMutation,
  type ApiMutation,
} from '../../../shared/infrastructure/query/useApiMutation';
import { useToast } from '../../../shared/ui/overlays/ToastProvider';
import { confirmInBatches } from '../application/confirmInBatches';
import type { ReviewRow } from '../domain/statementRows';

const RESULT_STATUSES = ['recorded', 'already_recorded', 'ignored', 'failed'] as const;

export function useConfirmTransactions(
  onConfirmed: (results: BankConfirmationResult[]) => void,
): ApiMutation<ReviewRow[]> {
  const { t } = useTranslation('imports');
  const api = useApi();
  const buildingId = useBuilding().id;
  const showToast = useToast();

  return useApiMutation({
    event: 'statementImported',
    sendRequest: async (rows: ReviewRow[], headers) => ({
      data: await confirmInBatches(api, {
        buildingId,
        rows,
        idempotencyKey: headers['idempotency-key'],
      }),
    }),
    onSuccess: results => {
      const summaries = RESULT_STATUSES.map(status => {
        const resultCount = results.filter(result => result.status === status).length;
        return resultCount > 0 && t(`statement.results.${status}`, { resultCount });
      });
      showToast(
        joinDetails(...summaries),
        results.some(result => result.errorCode) ? 'error' : 'success',
      );
      onConfirmed(results);
    },
  });
}
