import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Month } from '../../../shared/domain/calendar';
import type { CaretakerFlat } from '../../../shared/infrastructure/api/generated';
import { getPreviousReading } from '../domain/meter';
import { useReadingForm } from '../hooks/useReadingForm';
import { Keypad } from './Keypad';
import { LargeButton } from './LargeButton';
import { QuestionSheet } from './QuestionSheet';
import { ReadingDisplay } from './ReadingDisplay';

interface ReadingFormProps {
  flat: CaretakerFlat;
  month: Month;
  onSaved: () => void;
}

export function ReadingForm({ flat, month, onSaved }: ReadingFormProps): ReactElement {
  const { t } = useTranslation(['caretaker', 'common']);
  const form = useReadingForm(flat, month, onSaved);
  const previousReading = getPreviousReading(flat, month);

  return (
    <>
      <ReadingDisplay flatLabel={flat.label} previousReading={previousReading} text={form.text} />
      <Keypad onKeyPress={form.pressKey} />
      <LargeButton
        label={t('common:save')}
        icon={Check}
        isDisabled={form.text === ''}
        onPress={form.submitReading}
      />
      {form.warning && (
        <QuestionSheet
          title={t(`meter.warnings.${form.warning}`)}
          message={t('meter.checkAgain', { previousReading, reading: form.text })}
          action={{
            label: t('meter.confirm'),
            icon: TriangleAlert,
            variant: 'destructive',
            onPress: form.saveReading,
          }}
          cancelAction={{ label: t('meter.correct'), icon: Pencil, variant: 'confirm' }}
          onClose={form.dismissWarning}
        />
      )}
    </>
  );
}
