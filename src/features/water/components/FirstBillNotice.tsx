import Gauge from 'lucide-react-native/icons/gauge';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { addMonths, type Month } from '../../../shared/domain/calendar';
import { useFormatters } from '../../../shared/i18n/useFormatters';
import { Notice } from '../../../shared/ui/components/Notice';

/** Explains how to begin when no flat has a reading for the month before `month`. */
export function FirstBillNotice({ month }: { month: Month }): ReactElement {
  const { t } = useTranslation('water');
  const { formatDate } = useFormatters();
  const message = t('firstBill.message', {
    month: formatDate(month, 'month'),
    previousMonth: formatDate(addMonths(month, -1), 'month'),
  });

  return <Notice tone="accent" icon={Gauge} title={t('firstBill.title')} message={message} />;
}
