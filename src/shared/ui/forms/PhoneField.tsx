import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formatWithMask } from 'react-native-mask-input';
import {
  INDIA_CALLING_CODE,
  isPhoneEmpty,
  isValidBusinessPhone,
  isValidPhone,
  parseTypedPhone,
  splitPhone,
} from '../../domain/phone';
import { Input } from '../components/Input';
import { CallingCodeSelector } from './CallingCodeSelector';
import { Field, type FormFieldProps } from './Field';

/** Longer than a valid number, so that an extra digit is shown and refused instead of dropped. */
const INDIAN_NUMBER_MASK = [...Array(5).fill(/\d/), ' ', ...Array(15).fill(/\d/)];

interface PhoneFieldProps<Values extends FieldValues> extends FormFieldProps<Values> {
  /** Enables autofill with the number of the device's user. */
  isOwnNumber?: boolean;
  /** Also accepts landline and toll-free numbers. */
  isBusinessNumber?: boolean;
  onSubmitEditing?: () => void;
}

/** The form value is E.164. An empty field holds only the calling code. */
export function PhoneField<Values extends FieldValues>({
  control,
  name,
  isOwnNumber,
  isBusinessNumber,
  onSubmitEditing,
  ...labels
}: PhoneFieldProps<Values>): ReactElement {
  const { t } = useTranslation();

  function validatePhone(phone: string): string | undefined {
    if (labels.isOptional && isPhoneEmpty(phone)) {
      return undefined;
    }
    if (isBusinessNumber) {
      return isValidBusinessPhone(phone) ? undefined : t('validation.businessPhoneInvalid');
    }
    return isValidPhone(phone) ? undefined : t('validation.phoneInvalid');
  }

  const { field, fieldState } = useController({
    control,
    name,
    rules: { validate: validatePhone },
  });
  const { callingCode, nationalNumber } = splitPhone(field.value);
  const displayedNumber =
    callingCode === INDIA_CALLING_CODE
      ? formatWithMask({ text: nationalNumber, mask: INDIAN_NUMBER_MASK }).masked
      : nationalNumber;

  return (
    <Field {...labels} errorMessage={fieldState.error?.message}>
      <Input
        ref={field.ref}
        aria-label={labels.label}
        inputMode="tel"
        autoComplete={isOwnNumber ? 'tel' : 'off'}
        value={displayedNumber}
        onChangeText={text => field.onChange(parseTypedPhone(text, callingCode))}
        onBlur={field.onBlur}
        onSubmitEditing={() => onSubmitEditing?.()}
        isInvalid={fieldState.invalid}
        leading={
          callingCode !== '' && (
            <CallingCodeSelector
              value={callingCode}
              onChange={nextCode => field.onChange(nextCode + nationalNumber)}
            />
          )
        }
      />
    </Field>
  );
}
