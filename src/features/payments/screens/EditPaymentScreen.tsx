import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBuilding } from '../../../shared/application/buildingContext';
import { joinDetails } from '../../../shared/domain/text';
import type { PaymentDetail } from '../../../shared/infrastructure/api/generated';
import { FormScreen } from '../../../shared/ui/forms/FormScreen';
import { MonthField } from '../../../shared/ui/forms/MonthField';
import { PaymentFields } from '../components/PaymentFields';
import { useEditPaymentForm } from '../hooks/useEditPaymentForm';

export function EditPaymentScreen({
  route,
}: StaticScreenProps<{ payment: PaymentDetail }>): ReactElement {
  const { t } = useTranslation(['payments', 'common']);
  const { startMonth } = useBuilding();
  const form = useEditPaymentForm(route.params.payment);
  const { flatLabel, receiptNumber } = route.params.payment;

  return (
    <FormScreen
      title={t('edit.title')}
      subtitle={joinDetails(flatLabel, t('receipt', { receiptNumber }))}
      form={form}
      submitLabel={t('common:save')}
    >
      <PaymentFields control={form.control}>
        <MonthField control={form.control} name="month" label={t('month')} minMonth={startMonth} />
      </PaymentFields>
    </FormScreen>
  );
}
