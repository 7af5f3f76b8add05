import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Expense, ExpenseCategory } from '../../../shared/infrastructure/api/generated';
import { RecordHistory } from '../../audit';
import { useBookEntryAuditFields } from '../hooks/useBookEntryAuditFields';

export function ExpenseHistory({ expense }: { expense: Expense }): ReactElement {
  const { t } = useTranslation('expenses');
  const commonFields = useBookEntryAuditFields();

  return (
    <RecordHistory
      entityId={expense.id}
      fields={[
        ...commonFields,
        {
          key: 'category',
          label: t('category'),
          formatValue: category => t(`categories.${category as ExpenseCategory}`),
        },
        { key: 'vendorName', label: t('vendor'), formatValue: String },
        {
          key: 'fileId',
          label: t('bill'),
          formatValue: fileId => (fileId === expense.fileId ? t('currentBill') : t('earlierBill')),
        },
      ]}
    />
  );
}
