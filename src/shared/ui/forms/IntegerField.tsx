import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { FormFieldProps } from './Field';
import { TextField } from './TextField';

interface IntegerFieldProps<Values extends FieldValues> extends FormFieldProps<Values> {
  min: number;
  max: number;
}

export function IntegerField<Values extends FieldValues>({
  min,
  max,
  ...fieldProps
}: IntegerFieldProps<Values>): ReactElement {
  const { t } = useTranslation();

  function validateInteger(text: string): string | undefined {
    const isValid = /^\d+$/.test(text) && Number(text) >= min && Number(text) <= max;
    return isValid ? undefined : t('validation.integerRange', { min, max });
  }

  return <TextField {...fieldProps} inputMode="numeric" validate={validateInteger} />;
}
