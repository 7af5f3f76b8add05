import { useTranslation } from 'react-i18next';
import type { Month } from '../../../shared/domain/calendar';
import { useFormatters } from '../../../shared/i18n/useFormatters';
import type { ApiMutation } from '../../../shared/infrastructure/query/useApiMutation';
import { useCurrentMonth } from '../../../shared/ui/hooks/useToday';
import { useConfirmation } from '../../../shared/ui/overlays/ConfirmationProvider';

/** Wraps `mutation` so that a rate which reprices issued dues is confirmed before it is sent. */
export function useRepricingConfirmation<Values extends { effectiveMonth: Month }>(
  mutation: ApiMutation<Values>,
): ApiMutation<Values> {
  const { t } = useTranslation('settings');
  const { formatDate } = useFormatters();
  const currentMonth = useCurrentMonth();
  const requestConfirmation = useConfirmation();

  function submitInput(values: Values): void {
    if (values.effectiveMonth > currentMonth) {
      mutation.submitInput(values);
      return;
    }
    requestConfirmation({
      title: t('repricing.title'),
      message: t('repricing.message', { month: formatDate(values.effectiveMonth, 'monthYear') }),
      confirmLabel: t('repricing.confirm'),
      onConfirm: () => mutation.submitInput(values),
    });
  }

  return { ...mutation, submitInput };
}
