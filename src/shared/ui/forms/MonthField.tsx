import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { Month } from '../../domain/calendar';
import { useFormatters } from '../../i18n/useFormatters';
import { useDisclosure } from '../hooks/useDisclosure';
import { useCurrentMonth } from '../hooks/useToday';
import { MonthSheet } from '../overlays/MonthSheet';
import { Field, type FormFieldProps } from './Field';
import { PickerButton } from './PickerButton';

interface MonthFieldProps<Values extends FieldValues> extends FormFieldProps<Values> {
  minMonth: Month;
  /** Defaults to the current month. */
  maxMonth?: Month;
}

export function MonthField<Values extends FieldValues>({
  control,
  name,
  minMonth,
  maxMonth,
  ...labels
}: MonthFieldProps<Values>): ReactElement {
  const { formatDate } = useFormatters();
  const { field } = useController({ control, name });
  const currentMonth = useCurrentMonth();
  const sheet = useDisclosure();

  return (
    <Field {...labels}>
      <PickerButton
        label={labels.label}
        valueText={formatDate(field.value, 'monthYear')}
        icon={CalendarDays}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <MonthSheet
          title={labels.label}
          value={field.value}
          minMonth={minMonth}
          maxMonth={maxMonth ?? currentMonth}
          onChange={field.onChange}
          onClose={sheet.close}
        />
      )}
    </Field>
  );
}
