import { useEffect, useEffectEvent, useState } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useBuilding } from '../../../shared/application/buildingContext';
import {
  formatAmount,
  parseAmount,
  parseValidAmount,
  sumAmounts,
} from '../../../shared/domain/money';
import { useApi } from '../../../shared/infrastructure/api/apiContext';
import type {
  BulkExpenseResult,
  RepeatCandidate,
} from '../../../shared/infrastructure/api/generated';
import { useApiMutation } from '../../../shared/infrastructure/query/useApiMutation';
import { buildFormModel, type FormModel } from '../../../shared/ui/forms/FormModel';
import { useCloseWithToast } from '../../../shared/ui/hooks/useCloseWithToast';
import type { BulkResultRow } from '../../../shared/ui/layout/BulkResultsScreen';
import { useToast } from '../../../shared/ui/overlays/ToastProvider';
import {
  buildRepeatBody,
  buildRepeatValues,
  listSelectedItems,
  type RepeatItem,
  type RepeatValues,
} from '../domain/repeatValues';

interface RepeatExpensesFormModel extends FormModel<RepeatValues> {
  items: RepeatItem[];
  selectedCount: number;
  totalAmount: number;
  /** Set once the server has refused at least one item. */
  resultRows: BulkResultRow[] | null;
}

/** Cached candidates can be outdated, so the form follows them until it is edited or submitted. */
function useCandidateSync(form: UseFormReturn<RepeatValues>, candidates: RepeatCandidate[]): void {
  const { isDirty, isSubmitted } = form.formState;
  const syncCandidates = useEffectEvent((latestCandidates: RepeatCandidate[]) => {
    if (!isDirty && !isSubmitted) {
      form.reset(buildRepeatValues(latestCandidates));
    }
  });
  useEffect(() => syncCandidates(candidates), [candidates]);
}

export function useRepeatExpensesForm(candidates: RepeatCandidate[]): RepeatExpensesFormModel {
  const { t } = useTranslation('expenses');
  const api = useApi();
  const query = { buildingId: useBuilding().id };
  const showToast = useToast();
  const closeWithToast = useCloseWithToast();
  const form = useForm({ defaultValues: buildRepeatValues(candidates) });
  useCandidateSync(form, candidates);
  const items = useWatch({ control: form.control, name: 'items' });
  const [resultRows, setResultRows] = useState<BulkResultRow[] | null>(null);

  function showResults({ results }: { results: BulkExpenseResult[] }, values: RepeatValues): void {
    if (results.every(result => result.status === 'recorded')) {
      closeWithToast(t('repeat.added', { count: results.length }));
      return;
    }
    setResultRows(
      listSelectedItems(values).map(({ source, amount }, index) => ({
        id: source.id,
        title: source.note ?? t(`categories.${source.category}`),
        subtitle: formatAmount(parseValidAmount(amount)),
        errorCode: results[index]?.errorCode,
      })),
    );
  }

  const mutation = useApiMutation({
    event: 'expensesChanged',
    sendRequest: (values: RepeatValues, headers) =>
      api.createExpensesInBulk({ query, headers, body: buildRepeatBody(values) }),
    onSuccess: showResults,
  });

  const formModel = buildFormModel(form, mutation);
  const selectedItems = listSelectedItems({ items });
  return {
    ...formModel,
    submitForm:
      selectedItems.length > 0
        ? formModel.submitForm
        : () => showToast(t('repeat.noneSelected'), 'error'),
    items,
    selectedCount: selectedItems.length,
    totalAmount: sumAmounts(selectedItems, item => parseAmount(item.amount) ?? 0),
    resultRows,
  };
}
