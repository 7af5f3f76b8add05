import type { ReactElement } from 'react';
import { TextInput } from 'react-native';
import type { DatePickerProps } from '../../src/shared/application/ports/DatePicker';

/** Selects the `YYYY-MM-DD` text that a test enters. */
export function FakeDatePicker({ onSelect }: DatePickerProps): ReactElement {
  return <TextInput aria-label="Date picker" onChangeText={onSelect} />;
}
