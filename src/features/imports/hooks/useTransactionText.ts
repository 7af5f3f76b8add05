import { useTranslation } from 'react-i18next';
import { formatAmount } from '../../../shared/domain/money';
import { useErrorMessage } from '../../../shared/i18n/useErrorMessage';
import { useFormatters } from '../../../shared/i18n/useFormatters';
import type {
  BankDecision,
  BankStatementPreview,
} from '../../../shared/infrastructure/api/generated';
import type { ReviewRow } from '../domain/statementRows';

interface TransactionText {
  title: string;
  amount: string;
  reason: string;
}

export function useTransactionText(
  row: ReviewRow,
  flats: BankStatementPreview['flats'],
): TransactionText {
  const { t } = useTranslation(['imports', 'expenses', 'income']);
  const getErrorMessage = useErrorMessage();
  const { formatDate } = useFormatters();
  const isCredit = row.amount > 0;
  const flatList = row.flatLabels.join(', ');

  function formatDecision(decision: BankDecision): string {
    switch (decision.type) {
      case 'payment':
        // `flats` omits an archived flat, whose pending claim can still be suggested.
        return flats.find(flat => flat.id === decision.flatId)?.label ?? flatList;
      case 'income':
        return decision.category === 'other'
          ? t('statement.otherIncome')
          : t(`income:categories.${decision.category}`);
      case 'expense':
        return decision.category === 'other'
          ? t('statement.otherExpense')
          : t(`expenses:categories.${decision.category}`);
      case 'ignore':
        return t('statement.ignore');
    }
  }

  function formatUndecidedTitle(): string {
    if (row.status === 'recorded' && flatList) {
      return flatList;
    }
    if (row.method === 'cash') {
      return t(isCredit ? 'statement.cashDeposit' : 'statement.cashWithdrawal');
    }
    return t(isCredit ? 'statement.moneyIn' : 'statement.moneyOut');
  }

  const reason = row.choice
    ? t('statement.chosen')
    : t(`statement.reasons.${row.reason}`, {
        flats: flatList,
        date: row.similarRecordDate && formatDate(row.similarRecordDate, 'dayMonth'),
      });
  return {
    title: row.decision ? formatDecision(row.decision) : formatUndecidedTitle(),
    amount: `${isCredit ? '+' : '−'}${formatAmount(Math.abs(row.amount))}`,
    reason: row.errorCode ? getErrorMessage({ code: row.errorCode }) : reason,
  };
}
