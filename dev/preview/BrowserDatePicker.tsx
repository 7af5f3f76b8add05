import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { DatePickerProps } from '../../src/shared/application/ports/DatePicker';
import { Button } from '../../src/shared/ui/components/Button';
import { Sheet } from '../../src/shared/ui/overlays/Sheet';

export function BrowserDatePicker({
  title,
  value,
  minDate,
  maxDate,
  onSelect,
  onDismiss,
}: DatePickerProps): ReactElement {
  const { t } = useTranslation();
  const [date, setDate] = useState(value);

  return (
    <Sheet title={title} onClose={onDismiss}>
      <input
        required
        type="date"
        className="date-input"
        aria-label={title}
        defaultValue={value}
        min={minDate}
        max={maxDate}
        onChange={({ target }) => setDate(target.validity.valid ? target.value : '')}
      />
      <Button label={t('done')} isDisabled={date === ''} onPress={() => onSelect(date)} />
    </Sheet>
  );
}
