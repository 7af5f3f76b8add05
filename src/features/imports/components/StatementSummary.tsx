import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatAmount } from '../../../shared/domain/money';
import type { BankStatementPreview } from '../../../shared/infrastructure/api/generated';
import { Card } from '../../../shared/ui/components/Card';
import { AmountRow } from '../../../shared/ui/components/DetailRow';
import { Notice } from '../../../shared/ui/components/Notice';
import { UnreadSheetsNotice } from './UnreadSheetsNotice';

export function StatementSummary({ preview }: { preview: BankStatementPreview }): ReactElement {
  const { t } = useTranslation('imports');
  const { balanceMismatch, closingBalance } = preview;

  return (
    <>
      {balanceMismatch && (
        <Notice
          tone="warning"
          icon={TriangleAlert}
          title={t('statement.mismatchTitle', { row: balanceMismatch.rowNumber })}
          message={t('statement.mismatchMessage', {
            stated: formatAmount(balanceMismatch.statedBalance),
            expected: formatAmount(balanceMismatch.expectedBalance),
          })}
        />
      )}
      <UnreadSheetsNotice names={preview.unreadSheets} />
      <Card>
        <AmountRow label={t('statement.moneyIn')} amount={preview.creditAmount} />
        <AmountRow label={t('statement.moneyOut')} amount={preview.debitAmount} />
        {closingBalance !== null && (
          <AmountRow isTotal label={t('statement.closingBalance')} amount={closingBalance} />
        )}
      </Card>
    </>
  );
}
