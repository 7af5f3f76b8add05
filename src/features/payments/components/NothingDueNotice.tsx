import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatAmount } from '../../../shared/domain/money';
import { Notice } from '../../../shared/ui/components/Notice';

export function NothingDueNotice({ advanceAmount }: { advanceAmount: number }): ReactElement {
  const { t } = useTranslation('payments');
  const message =
    advanceAmount > 0
      ? t('record.advanceHeld', { amount: formatAmount(advanceAmount) })
      : t('record.nextIsAdvance');

  return (
    <Notice tone="success" icon={CircleCheck} title={t('record.nothingDue')} message={message} />
  );
}
