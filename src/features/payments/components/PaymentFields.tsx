import type { ReactElement, ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AmountField } from '../../../shared/ui/forms/AmountField';
import { BookDateField } from '../../../shared/ui/forms/DateField';
import { TextField } from '../../../shared/ui/forms/TextField';
import type { PaymentValues } from '../domain/paymentValues';
import { PaymentMethodField } from './PaymentMethodField';

interface PaymentFieldsProps {
  control: Control<PaymentValues>;
  /** Rendered below the amount. */
  children: ReactNode;
}

export function PaymentFields({ control, children }: PaymentFieldsProps): ReactElement {
  const { t } = useTranslation('payments');

  return (
    <>
      <AmountField isProminent control={control} name="amount" label={t('amount')} />
      {children}
      <PaymentMethodField control={control} name="method" />
      <BookDateField control={control} name="paidOn" label={t('date')} />
      <TextField
        isOptional
        control={control}
        name="reference"
        label={t('reference')}
        placeholder={t('referencePlaceholder')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </>
  );
}
