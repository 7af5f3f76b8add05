import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBuilding } from '../../../shared/application/buildingContext';
import { formatAmount } from '../../../shared/domain/money';
import { useApi } from '../../../shared/infrastructure/api/apiContext';
import type { Expense } from '../../../shared/infrastructure/api/generated';
import { DeleteRecordButton } from '../../../shared/ui/components/DeleteRecordButton';
import { RecordScreen } from '../../../shared/ui/layout/RecordScreen';
import { RecordHistory } from '../../audit';
import { ExpenseLinks } from '../components/ExpenseLinks';
import { ExpenseSummaryCard } from '../components/ExpenseSummaryCard';
import { useExpenseQuery } from '../hooks/queries';

function DeleteExpenseButton({
  expense: { id, amount, version },
}: {
  expense: Expense;
}): ReactElement {
  const { t } = useTranslation('expenses');
  const api = useApi();
  const query = { buildingId: useBuilding().id };

  return (
    <DeleteRecordButton
      label={t('delete.action')}
      confirmation={{
        title: t('delete.title'),
        message: t('delete.message', { amount: formatAmount(amount) }),
      }}
      successMessage={t('delete.done')}
      event="expensesChanged"
      sendRequest={headers =>
        api.deleteExpense({ query, headers, path: { id }, body: { version } })
      }
    />
  );
}

export function ExpenseScreen({ route }: StaticScreenProps<{ expenseId: string }>): ReactElement {
  const { t } = useTranslation('expenses');
  const navigation = useNavigation();
  const query = useExpenseQuery(route.params.expenseId);
  const isAdmin = useBuilding().role === 'admin';
  const canEdit = isAdmin && !query.data?.deleted;

  return (
    <RecordScreen
      title={t('expense')}
      query={query}
      editLabel={t('edit')}
      canEdit={canEdit}
      onEdit={expense => navigation.navigate('EditExpense', { expense })}
    >
      {expense => (
        <>
          <ExpenseSummaryCard expense={expense} />
          <ExpenseLinks expense={expense} />
          {isAdmin && <RecordHistory entityId={expense.id} />}
          {canEdit && <DeleteExpenseButton expense={expense} />}
        </>
      )}
    </RecordScreen>
  );
}
