import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../infrastructure/api/generated/constants.gen';
import { Input, type InputProps } from '../components/Input';
import { Field, type FormFieldProps } from './Field';

export type TextFieldProps<Values extends FieldValues> = FormFieldProps<Values> &
  Omit<InputProps, 'value' | 'onChangeText' | 'ref'> & {
    /** Receives trimmed, non-empty text. Returns the error message when it is invalid. */
    validate?: (text: string) => string | undefined;
    /** Converts typed or pasted text to the form value. */
    parseText?: (text: string) => string;
  };

/** `maxLength` is validated instead of enforced, so that pasted text is never truncated. */
export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  isOptional,
  validate,
  parseText,
  maxLength = LIMITS.maxNameLength,
  ...inputProps
}: TextFieldProps<Values>): ReactElement {
  const { t } = useTranslation();

  function validateText(value: string): string | undefined {
    const text = value.trim();
    if (text === '') {
      return isOptional ? undefined : t('validation.required');
    }
    return text.length > maxLength ? t('validation.tooLong', { maxLength }) : validate?.(text);
  }

  const { field, fieldState } = useController({ control, name, rules: { validate: validateText } });

  return (
    <Field
      label={label}
      hint={hint}
      isOptional={isOptional}
      errorMessage={fieldState.error?.message}
    >
      <Input
        {...inputProps}
        ref={field.ref}
        aria-label={label}
        value={field.value}
        onChangeText={text => field.onChange(parseText?.(text) ?? text)}
        onBlur={field.onBlur}
        isInvalid={fieldState.invalid}
      />
    </Field>
  );
}
