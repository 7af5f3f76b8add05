import { useTranslation } from 'react-i18next';
import { useBuilding } from '../../../shared/application/buildingContext';
import { useFormatters } from '../../../shared/i18n/useFormatters';
import { useApi } from '../../../shared/infrastructure/api/apiContext';
import type {
  PreviewRepricingData,
  RepricingPreview,
} from '../../../shared/infrastructure/api/generated';
import {
  useApiMutation,
  type ApiMutation,
} from '../../../shared/infrastructure/query/useApiMutation';
import { useConfirmation } from '../../../shared/ui/overlays/ConfirmationProvider';

/** Wraps `mutation` so that a rate which reprices issued dues is confirmed before it is sent. */
export function useRepricingConfirmation<Values>(
  mutation: ApiMutation<Values>,
  buildRate: (values: Values) => PreviewRepricingData['body'],
): ApiMutation<Values> {
  const { t } = useTranslation('settings');
  const { formatDate, formatList } = useFormatters();
  const api = useApi();
  const query = { buildingId: useBuilding().id };
  const requestConfirmation = useConfirmation();

  function confirmRepricing({ months, keptDueCount }: RepricingPreview, values: Values): void {
    if (months.length === 0) {
      mutation.submitInput(values);
      return;
    }

    const monthNames = formatList(months.map(month => formatDate(month, 'shortMonthYear')));
    const message = t('repricing.message', { months: monthNames });
    requestConfirmation({
      title: t('repricing.title'),
      message:
        keptDueCount > 0 ? `${message} ${t('repricing.kept', { count: keptDueCount })}` : message,
      confirmLabel: t('repricing.confirm'),
      onConfirm: () => mutation.submitInput(values),
    });
  }

  const preview = useApiMutation({
    sendRequest: (values: Values) => api.previewRepricing({ query, body: buildRate(values) }),
    onSuccess: confirmRepricing,
  });

  return {
    submitInput: preview.submitInput,
    isPending: preview.isPending || mutation.isPending,
    error: preview.error ?? mutation.error,
    hasSucceeded: mutation.hasSucceeded,
    clearError: () => {
      preview.clearError();
      mutation.clearError();
    },
  };
}
