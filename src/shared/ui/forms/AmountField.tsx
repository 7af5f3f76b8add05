import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formatAmount, parseAmount } from '../../domain/money';
import { LIMITS } from '../../infrastructure/api/generated/constants.gen';
import { Text } from '../components/Text';
import type { FormFieldProps } from './Field';
import { TextField } from './TextField';

interface AmountFieldProps<Values extends FieldValues> extends FormFieldProps<Values> {
  canBeZero?: boolean;
  isProminent?: boolean;
}

/** The form value is the typed text. Convert it with `parseValidAmount` on submit. */
export function AmountField<Values extends FieldValues>({
  canBeZero,
  ...fieldProps
}: AmountFieldProps<Values>): ReactElement {
  const { t } = useTranslation();

  function validateAmount(text: string): string | undefined {
    const amount = parseAmount(text);
    if (amount === null) {
      return t('validation.amountInvalid');
    }
    if (amount > LIMITS.maxAmount) {
      return t('validation.amountTooLarge', { maxAmount: formatAmount(LIMITS.maxAmount) });
    }
    return amount === 0 && !canBeZero ? t('validation.amountZero') : undefined;
  }

  return (
    <TextField
      {...fieldProps}
      inputMode="decimal"
      placeholder="0.00"
      selectTextOnFocus={fieldProps.isProminent}
      validate={validateAmount}
      leading={
        <Text
          size={fieldProps.isProminent ? 'title' : 'row'}
          weight="bold"
          color="muted-foreground"
        >
          ₹
        </Text>
      }
    />
  );
}
