import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useBuilding } from '../../../shared/application/buildingContext';
import { addMonths, type Month } from '../../../shared/domain/calendar';
import { parseValidAmount } from '../../../shared/domain/money';
import { useApi } from '../../../shared/infrastructure/api/apiContext';
import type { FlatRate } from '../../../shared/infrastructure/api/generated';
import { useApiMutation } from '../../../shared/infrastructure/query/useApiMutation';
import { buildFormModel, type FormModel } from '../../../shared/ui/forms/FormModel';
import { useCloseWithToast } from '../../../shared/ui/hooks/useCloseWithToast';
import { useCurrentMonth } from '../../../shared/ui/hooks/useToday';
import { useRepricingConfirmation } from '../../settings';

interface FlatRateValues {
  rateType: 'own' | 'standard';
  amount: string;
  effectiveMonth: Month;
}

function parseOwnAmount({ rateType, amount }: FlatRateValues): number | null {
  return rateType === 'own' ? parseValidAmount(amount) : null;
}

export function useFlatRatesForm(
  flats: FlatRate[],
): FormModel<FlatRateValues> & { isOwnRate: boolean } {
  const { t } = useTranslation('dues');
  const effectiveMonth = addMonths(useCurrentMonth(), 1);
  const form = useForm<FlatRateValues>({
    defaultValues: { rateType: 'own', amount: '', effectiveMonth },
  });
  const isOwnRate = useWatch({ control: form.control, name: 'rateType' }) === 'own';
  const api = useApi();
  const query = { buildingId: useBuilding().id };
  const closeWithToast = useCloseWithToast();

  const mutation = useApiMutation({
    event: 'duesChanged',
    sendRequest: (values: FlatRateValues) => {
      const amount = parseOwnAmount(values);
      const items = flats.map(({ flatId }) => ({ flatId, amount }));
      return api.setFlatRates({ query, body: { effectiveMonth: values.effectiveMonth, items } });
    },
    onSuccess: () => closeWithToast(t('rates.saved', { count: flats.length })),
  });
  const confirmedMutation = useRepricingConfirmation(mutation, values => ({
    flatIds: flats.map(flat => flat.flatId),
    amount: parseOwnAmount(values),
    effectiveMonth: values.effectiveMonth,
  }));

  return { ...buildFormModel(form, confirmedMutation), isOwnRate };
}
