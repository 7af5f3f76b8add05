import type { ComponentType } from 'react';
import type { CalendarDate } from '../../domain/calendar';

export interface DatePickerProps {
  title: string;
  value: CalendarDate;
  minDate?: CalendarDate;
  maxDate?: CalendarDate;
  onSelect: (date: CalendarDate) => void;
  onDismiss: () => void;
}

/** Open while it is mounted. It calls either `onSelect` or `onDismiss`. */
export type DatePicker = ComponentType<DatePickerProps>;
