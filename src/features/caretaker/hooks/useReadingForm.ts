import { useState } from 'react';
import type { Month } from '../../../shared/domain/calendar';
import type { CaretakerFlat } from '../../../shared/infrastructure/api/generated';
import { useLeaveGuard } from '../../../shared/ui/forms/useLeaveGuard';
import { applyKey, findReadingWarning, type ReadingWarning } from '../domain/meter';
import { useAddItem } from './useAddItem';

interface ReadingFormModel {
  text: string;
  /** Set while the reading awaits confirmation. */
  warning: ReadingWarning | null;
  pressKey: (key: string) => void;
  submitReading: () => void;
  saveReading: () => void;
  dismissWarning: () => void;
}

export function useReadingForm(
  flat: CaretakerFlat,
  month: Month,
  onSaved: () => void,
): ReadingFormModel {
  const savedText = String(flat.readings[month] ?? '');
  const [text, setText] = useState(savedText);
  const [warning, setWarning] = useState<ReadingWarning | null>(null);
  const mutation = useAddItem(onSaved);
  const reading = Number(text);
  useLeaveGuard({ isDirty: text !== savedText, mutation });

  function saveReading(): void {
    mutation.submitInput({ item: { type: 'reading', flatId: flat.id, month, reading } });
  }

  function submitReading(): void {
    const nextWarning = findReadingWarning(flat, month, reading);
    setWarning(nextWarning);
    if (!nextWarning) {
      saveReading();
    }
  }

  return {
    text,
    warning,
    pressKey: key => setText(previousText => applyKey(previousText, key)),
    submitReading,
    saveReading,
    dismissWarning: () => setWarning(null),
  };
}
