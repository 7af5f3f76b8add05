import Calendar from 'lucide-react-native/icons/calendar';
import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDependencies } from '../../application/AppDependencies';
import { useBuilding } from '../../application/buildingContext';
import { getFirstDate, type CalendarDate } from '../../domain/calendar';
import { useFormatters } from '../../i18n/useFormatters';
import { useDisclosure } from '../hooks/useDisclosure';
import { useToday } from '../hooks/useToday';
import { Field, type FormFieldProps } from './Field';
import { PickerButton } from './PickerButton';

interface DateFieldProps<Values extends FieldValues> extends FormFieldProps<Values> {
  minDate?: CalendarDate;
  maxDate?: CalendarDate;
}

export function DateField<Values extends FieldValues>({
  control,
  name,
  minDate,
  maxDate,
  ...labels
}: DateFieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  const { DatePicker } = useDependencies();
  const { formatDate } = useFormatters();
  const { field, fieldState } = useController({ control, name });
  const picker = useDisclosure();
  const date = formatDate(field.value);
  const valueText = field.value === useToday() ? t('todayWithDate', { date }) : date;

  return (
    <Field {...labels} errorMessage={fieldState.error?.message}>
      <PickerButton
        label={labels.label}
        valueText={valueText}
        icon={Calendar}
        onPress={picker.open}
      />
      {picker.isOpen && (
        <DatePicker
          title={labels.label}
          value={field.value}
          minDate={minDate}
          maxDate={maxDate}
          onDismiss={picker.close}
          onSelect={selectedDate => {
            picker.close();
            field.onChange(selectedDate);
          }}
        />
      )}
    </Field>
  );
}

/** The date of a money record: from the building's start month through today. */
export function BookDateField<Values extends FieldValues>(
  props: FormFieldProps<Values>,
): ReactElement {
  const { startMonth } = useBuilding();
  const today = useToday();
  return <DateField {...props} minDate={getFirstDate(startMonth)} maxDate={today} />;
}
