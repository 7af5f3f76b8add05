import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { Option } from '../components/options';
import { useDisclosure } from '../hooks/useDisclosure';
import { OptionSheet } from '../overlays/OptionSheet';
import { Field, type FormFieldProps } from './Field';
import { PickerButton } from './PickerButton';

interface SelectFieldProps<Values extends FieldValues> extends FormFieldProps<
  Values,
  string | null
> {
  options: Option<string | null>[];
}

export function SelectField<Values extends FieldValues>({
  control,
  name,
  options,
  ...labels
}: SelectFieldProps<Values>): ReactElement {
  const { field } = useController({ control, name });
  const sheet = useDisclosure();
  const selectedOption = options.find(option => option.value === field.value);

  return (
    <Field {...labels}>
      <PickerButton
        label={labels.label}
        valueText={selectedOption?.label ?? ''}
        icon={selectedOption?.icon}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <OptionSheet
          label={labels.label}
          options={options}
          value={field.value}
          onChange={field.onChange}
          onClose={sheet.close}
        />
      )}
    </Field>
  );
}
