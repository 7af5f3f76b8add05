import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatUnits } from '../../../shared/domain/units';
import { Icon } from '../../../shared/ui/components/Icon';
import { TextField } from '../../../shared/ui/forms/TextField';
import { findMinimumReading, type ReadingFieldName } from '../domain/readingValues';
import { parseReading } from '../domain/units';
import type { ReadingForm } from '../hooks/useReadingForm';

interface ReadingFieldProps {
  form: ReadingForm;
  name: ReadingFieldName;
  label: string;
  isFrozen?: boolean;
  autoFocus?: boolean;
}

export function ReadingField({ form, isFrozen, ...fieldProps }: ReadingFieldProps): ReactElement {
  const { t } = useTranslation('water');

  function validateReading(text: string): string | undefined {
    const reading = parseReading(text);
    if (reading === null) {
      return t('edit.invalid');
    }
    const minimum = findMinimumReading(fieldProps.name, form.getValues()) ?? 0;
    return reading < minimum ? t('edit.tooLow', { minimum: formatUnits(minimum) }) : undefined;
  }

  return (
    <TextField
      {...fieldProps}
      control={form.control}
      inputMode="decimal"
      isOptional={form.isFieldOptional(fieldProps.name)}
      readOnly={isFrozen}
      trailing={isFrozen && <Icon source={Lock} size={18} color="muted-foreground" />}
      hint={isFrozen ? t('edit.frozen') : undefined}
      validate={validateReading}
    />
  );
}
