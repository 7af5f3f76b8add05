import { useTranslation } from 'react-i18next';
import { formatAmount } from '../../../shared/domain/money';
import { useFormatters } from '../../../shared/i18n/useFormatters';
import type { ScheduledRate } from '../../../shared/infrastructure/api/generated';

/** Describes a rate, such as `₹2,500.00 from Feb 2027`. */
export function useScheduledRateText(): (rate: ScheduledRate) => string {
  const { t } = useTranslation('dues');
  const { formatDate } = useFormatters();

  return ({ amount, effectiveMonth }) =>
    t('rates.scheduled', {
      amount: amount === null ? t('rates.standard') : formatAmount(amount),
      month: formatDate(effectiveMonth, 'shortMonthYear'),
    });
}
