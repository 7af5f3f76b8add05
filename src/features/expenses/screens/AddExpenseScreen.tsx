import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getFirstDate, getMonthOfDate, type Month } from '../../../shared/domain/calendar';
import { FormScreen } from '../../../shared/ui/forms/FormScreen';
import { useToday } from '../../../shared/ui/hooks/useToday';
import { ExpenseFields } from '../components/ExpenseFields';
import { buildNewExpenseValues } from '../domain/expenseValues';
import { useExpenseForm } from '../hooks/useExpenseForm';

export function AddExpenseScreen({
  route,
}: StaticScreenProps<{ month?: Month } | undefined>): ReactElement {
  const { t } = useTranslation(['expenses', 'common']);
  const today = useToday();
  const month = route.params?.month;
  const initialDate = month && month < getMonthOfDate(today) ? getFirstDate(month) : today;
  const form = useExpenseForm(buildNewExpenseValues(initialDate));

  return (
    <FormScreen
      title={t('add')}
      form={form}
      submitLabel={t('common:save')}
      offlineMessage={t('offline')}
    >
      <ExpenseFields control={form.control} />
    </FormScreen>
  );
}
