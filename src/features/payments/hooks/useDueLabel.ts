import { useTranslation } from 'react-i18next';
import { addMonths } from '../../../shared/domain/calendar';
import { useFormatters } from '../../../shared/i18n/useFormatters';
import type { Due } from '../../../shared/infrastructure/api/generated';
import { useCurrentMonth } from '../../../shared/ui/hooks/useToday';

/** Names a due, such as `January maintenance`. A due that is a year old or more has its year. */
export function useDueLabel(): (
  due: Pick<Due, 'kind' | 'month'> & Partial<Pick<Due, 'levyName'>>,
) => string {
  const { t } = useTranslation('payments');
  const { formatDate } = useFormatters();
  const sameMonthLastYear = addMonths(useCurrentMonth(), -12);

  return ({ kind, month, levyName }) =>
    levyName ??
    t(`dueKinds.${kind}`, {
      month: formatDate(month, month > sameMonthLastYear ? 'month' : 'monthYear'),
    });
}
