import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useBuilding } from '../../../shared/application/buildingContext';
import { formatAmount } from '../../../shared/domain/money';
import { useFormatters } from '../../../shared/i18n/useFormatters';
import { useApi } from '../../../shared/infrastructure/api/apiContext';
import type { Expense } from '../../../shared/infrastructure/api/generated';
import { useApiMutation } from '../../../shared/infrastructure/query/useApiMutation';
import { buildFormModel, type FormModel } from '../../../shared/ui/forms/FormModel';
import { useEditedRecord } from '../../../shared/ui/forms/useEditedRecord';
import { useCloseWithToast } from '../../../shared/ui/hooks/useCloseWithToast';
import { buildExpenseBody, buildExpenseValues, type ExpenseValues } from '../domain/expenseValues';

/** Updates `expense` if it is given, and creates an expense otherwise. */
export function useExpenseForm(
  defaultValues: ExpenseValues,
  expense?: Expense,
): FormModel<ExpenseValues> {
  const { t } = useTranslation('expenses');
  const api = useApi();
  const query = { buildingId: useBuilding().id };
  const { formatDate } = useFormatters();
  const closeWithToast = useCloseWithToast();
  const form = useForm({ defaultValues });
  const { record, reloadRecord } = useEditedRecord({
    form,
    source: expense,
    buildValues: buildExpenseValues,
    fetchLatest: ({ id }) => api.getExpense({ query, path: { id } }),
  });

  const mutation = useApiMutation({
    event: 'expensesChanged',
    awaitedResource: 'expenses',
    reloadRecord,
    sendRequest: (values: ExpenseValues, headers) => {
      const body = buildExpenseBody(values);
      return record
        ? api.updateExpense({
            query,
            headers,
            path: { id: record.id },
            body: { ...body, version: record.version },
          })
        : api.createExpense({ query, headers, body });
    },
    onSuccess: ({ amount, date }) =>
      closeWithToast(
        t('saved', { amount: formatAmount(amount), date: formatDate(date, 'dayMonth') }),
      ),
  });

  return buildFormModel(form, mutation);
}
