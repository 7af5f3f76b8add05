import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useBuilding } from '../../../shared/application/buildingContext';
import type { Month } from '../../../shared/domain/calendar';
import { useApi } from '../../../shared/infrastructure/api/apiContext';
import { useApiMutation } from '../../../shared/infrastructure/query/useApiMutation';
import type { FormSubmission } from '../../../shared/ui/forms/FormModel';
import { useCurrentMonth } from '../../../shared/ui/hooks/useToday';
import { useToast } from '../../../shared/ui/overlays/ToastProvider';
import type { WaterCost } from './queries';

export interface PostWaterBillForm extends FormSubmission {
  billingMonths: Month[];
  billingMonth: Month;
  setBillingMonth: (month: Month) => void;
}

export function usePostWaterBill(cost: WaterCost, previewHash: string): PostWaterBillForm {
  const { t } = useTranslation('water');
  const navigation = useNavigation();
  const showToast = useToast();
  const api = useApi();
  const query = { buildingId: useBuilding().id };
  const currentMonth = useCurrentMonth();
  const [billingMonth, setBillingMonth] = useState<Month>();

  const mutation = useApiMutation({
    event: 'waterChanged',
    sendRequest: (_input: void, headers) =>
      api.postWaterBill({ query, headers, body: { ...cost, previewHash, billingMonth } }),
    onSuccess: () => {
      navigation.dispatch(StackActions.popTo('WaterBilling', { month: cost.month }));
      showToast(t('preview.posted'));
    },
  });

  return {
    isDirty: false,
    mutation,
    submitForm: mutation.submitInput,
    billingMonths: cost.month < currentMonth ? [currentMonth, cost.month] : [currentMonth],
    billingMonth: billingMonth ?? currentMonth,
    setBillingMonth,
  };
}
