import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Month } from '../../../shared/domain/calendar';
import { formatAmount } from '../../../shared/domain/money';
import type { FlatBalance } from '../../../shared/infrastructure/api/generated';
import { Card, Divider } from '../../../shared/ui/components/Card';
import { AmountRow } from '../../../shared/ui/components/DetailRow';
import { Notice } from '../../../shared/ui/components/Notice';
import { useDueLines } from '../hooks/useDueLines';

export function UnpaidDuesCard({
  balance,
  month,
}: {
  balance: FlatBalance;
  month: Month;
}): ReactElement {
  const { t } = useTranslation('payments');
  const lines = useDueLines(balance.unpaidDues, month);

  if (lines.length === 0) {
    const amount = formatAmount(balance.advanceAmount);
    const message =
      balance.advanceAmount > 0 ? t('record.advanceHeld', { amount }) : t('record.nextIsAdvance');
    return (
      <Notice tone="success" icon={CircleCheck} title={t('record.nothingDue')} message={message} />
    );
  }

  return (
    <Card>
      {lines.map(line => (
        <AmountRow key={line.key} label={line.label} amount={line.amount} />
      ))}
      <Divider />
      <AmountRow isTotal label={t('record.totalDue')} amount={balance.unpaidAmount} />
    </Card>
  );
}
