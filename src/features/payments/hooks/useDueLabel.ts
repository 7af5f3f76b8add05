import { useTranslation } from 'react-i18next';
import { addMonths } from '../../../shared/domain/calendar';
import { formatUnits } from '../../../shared/domain/units';
import { useFormatters } from '../../../shared/i18n/useFormatters';
import type { Due } from '../../../shared/infrastructure/api/generated';
import { useCurrentMonth } from '../../../shared/ui/hooks/useToday';

type DueDescription = Pick<Due, 'kind' | 'month' | 'levyName' | 'waterUsage'>;

/** Names a due, such as `December water, 16 units`. A month that is a year old or more has its year. */
export function useDueLabel(): (due: DueDescription) => string {
  const { t } = useTranslation(['payments', 'water']);
  const { formatDate } = useFormatters();
  const sameMonthLastYear = addMonths(useCurrentMonth(), -12);

  return due => {
    const { month, consumption } = due.waterUsage ?? { month: due.month, consumption: null };
    const monthName = formatDate(month, month > sameMonthLastYear ? 'month' : 'monthYear');
    const name = due.levyName ?? t(`dueKinds.${due.kind}`, { month: monthName });
    if (consumption === null) {
      return name;
    }
    return `${name}, ${t('water:units', { count: consumption, units: formatUnits(consumption) })}`;
  };
}
