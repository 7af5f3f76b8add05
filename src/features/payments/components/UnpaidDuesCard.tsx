import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Month } from '../../../shared/domain/calendar';
import type { FlatBalance } from '../../../shared/infrastructure/api/generated';
import { Card, Divider } from '../../../shared/ui/components/Card';
import { AmountRow } from '../../../shared/ui/components/DetailRow';
import { isLateFeeOfMonth } from '../domain/paymentValues';
import { useDueLines } from '../hooks/useDueLines';
import type { LateFeeOverride } from '../hooks/useLateFeeOverride';
import { LateFeeRow } from './LateFeeRow';

interface UnpaidDuesCardProps {
  balance: FlatBalance;
  month: Month;
  lateFee: LateFeeOverride;
}

export function UnpaidDuesCard({ balance, month, lateFee }: UnpaidDuesCardProps): ReactElement {
  const { t } = useTranslation('payments');
  const lines = useDueLines(
    balance.unpaidDues.filter(due => !isLateFeeOfMonth(due, month)),
    month,
  );

  return (
    <Card>
      {lines.map(line => (
        <AmountRow key={line.key} label={line.label} amount={line.amount} />
      ))}
      <LateFeeRow lateFee={lateFee} />
      <Divider />
      <AmountRow
        isTotal
        label={t('record.totalDue')}
        amount={Math.max(balance.unpaidAmount + lateFee.balanceChange, 0)}
      />
    </Card>
  );
}
