import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useBuilding } from '../../../shared/application/buildingContext';
import { formatRupees, parseValidAmount } from '../../../shared/domain/money';
import { useApi } from '../../../shared/infrastructure/api/apiContext';
import type { FlatOpeningBalance } from '../../../shared/infrastructure/api/generated';
import { useApiMutation } from '../../../shared/infrastructure/query/useApiMutation';
import { buildFormModel, type FormModel } from '../../../shared/ui/forms/FormModel';
import { useCloseWithToast } from '../../../shared/ui/hooks/useCloseWithToast';

interface OpeningBalanceValues {
  kind: 'arrears' | 'advance';
  amount: string;
}

export function useOpeningBalanceForm({
  flatId,
  flatLabel,
  amount,
}: FlatOpeningBalance): FormModel<OpeningBalanceValues> {
  const { t } = useTranslation('dues');
  const form = useForm<OpeningBalanceValues>({
    defaultValues: {
      kind: amount < 0 ? 'advance' : 'arrears',
      amount: amount === 0 ? '' : formatRupees(amount),
    },
  });
  const api = useApi();
  const query = { buildingId: useBuilding().id };
  const closeWithToast = useCloseWithToast();

  const mutation = useApiMutation({
    event: 'duesChanged',
    sendRequest: (values: OpeningBalanceValues) => {
      const sign = values.kind === 'advance' ? -1 : 1;
      const items = [{ flatId, amount: sign * parseValidAmount(values.amount) }];
      return api.setOpeningBalances({ query, body: { items } });
    },
    onSuccess: () => closeWithToast(t('opening.saved', { flatLabel })),
  });

  return buildFormModel(form, mutation);
}
