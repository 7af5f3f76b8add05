import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Expense } from '../../../shared/infrastructure/api/generated';
import { FormScreen } from '../../../shared/ui/forms/FormScreen';
import { ExpenseFields } from '../components/ExpenseFields';
import { buildExpenseValues } from '../domain/expenseValues';
import { useExpenseForm } from '../hooks/useExpenseForm';

export function EditExpenseScreen({
  route,
}: StaticScreenProps<{ expense: Expense }>): ReactElement {
  const { t } = useTranslation(['expenses', 'common']);
  const { expense } = route.params;
  const form = useExpenseForm(buildExpenseValues(expense), expense);

  return (
    <FormScreen title={t('edit')} form={form} submitLabel={t('common:save')}>
      <ExpenseFields control={form.control} />
    </FormScreen>
  );
}
