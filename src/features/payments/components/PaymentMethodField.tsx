import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { PaymentMethod } from '../../../shared/infrastructure/api/generated';
import type { FormFieldProps } from '../../../shared/ui/forms/Field';
import { TileField } from '../../../shared/ui/forms/TileField';
import { PAYMENT_METHOD_ICONS } from './paymentMethodIcons';

const PAYMENT_METHODS: PaymentMethod[] = ['upi', 'cash', 'bank', 'cheque'];

export function PaymentMethodField<Values extends FieldValues>(
  props: Pick<FormFieldProps<Values>, 'control' | 'name'>,
): ReactElement {
  const { t } = useTranslation('payments');
  const options = PAYMENT_METHODS.map(method => ({
    value: method,
    label: t(`methods.${method}`),
    icon: PAYMENT_METHOD_ICONS[method],
  }));

  return <TileField {...props} label={t('method')} options={options} />;
}
