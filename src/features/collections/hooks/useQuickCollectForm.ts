import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useBuilding } from '../../../shared/application/buildingContext';
import type { CalendarDate, Month } from '../../../shared/domain/calendar';
import { formatAmount, sumAmounts } from '../../../shared/domain/money';
import { useApi } from '../../../shared/infrastructure/api/apiContext';
import type {
  BulkPaymentResult,
  FlatCollection,
  PaymentMethod,
} from '../../../shared/infrastructure/api/generated';
import { useApiMutation } from '../../../shared/infrastructure/query/useApiMutation';
import { buildFormModel, type FormModel } from '../../../shared/ui/forms/FormModel';
import { useCloseWithToast } from '../../../shared/ui/hooks/useCloseWithToast';
import { useToday } from '../../../shared/ui/hooks/useToday';

export type QuickCollectParams = { month: Month; flats: FlatCollection[] };

interface QuickCollectValues {
  method: PaymentMethod;
  paidOn: CalendarDate;
}

interface QuickCollectFormModel extends FormModel<QuickCollectValues> {
  totalAmount: number;
  /** Set once the server has refused at least one flat. In the order of `flats`. */
  partialResults: BulkPaymentResult[] | null;
}

export function useQuickCollectForm({ month, flats }: QuickCollectParams): QuickCollectFormModel {
  const { t } = useTranslation('collections');
  const api = useApi();
  const query = { buildingId: useBuilding().id };
  const closeWithToast = useCloseWithToast();
  const form = useForm<QuickCollectValues>({
    defaultValues: { method: 'cash', paidOn: useToday() },
  });
  const [partialResults, setPartialResults] = useState<BulkPaymentResult[] | null>(null);

  const items = flats.map(flat => ({ flatId: flat.flatId, amount: flat.remainingAmount }));
  const totalAmount = sumAmounts(items, item => item.amount);

  const mutation = useApiMutation({
    event: 'paymentsChanged',
    awaitedResource: 'collections',
    sendRequest: (values: QuickCollectValues, headers) =>
      api.collectPayments({ query, headers, body: { ...values, month, items } }),
    onSuccess: ({ results }) => {
      if (results.every(result => result.status === 'recorded')) {
        closeWithToast(
          t('quickCollect.recorded', { count: results.length, amount: formatAmount(totalAmount) }),
        );
      } else {
        setPartialResults(results);
      }
    },
  });

  return { ...buildFormModel(form, mutation), totalAmount, partialResults };
}
