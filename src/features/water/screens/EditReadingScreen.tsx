import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { addMonths } from '../../../shared/domain/calendar';
import { useFormatters } from '../../../shared/i18n/useFormatters';
import { FormScreen } from '../../../shared/ui/forms/FormScreen';
import { SwitchField } from '../../../shared/ui/forms/SwitchField';
import { ReadingField } from '../components/ReadingField';
import { ReadingNotice } from '../components/ReadingNotice';
import { RemoveReadingButton } from '../components/RemoveReadingButton';
import { useReadingForm, type ReadingParams } from '../hooks/useReadingForm';

export function EditReadingScreen({ route }: StaticScreenProps<ReadingParams>): ReactElement {
  const { t } = useTranslation(['water', 'common']);
  const { formatDate } = useFormatters();
  const form = useReadingForm(route.params);
  const { month, flat } = route.params;
  const previousMonth = addMonths(month, -1);

  return (
    <FormScreen
      title={t('edit.title', { flatLabel: flat.flatLabel })}
      subtitle={formatDate(month, 'monthYear')}
      form={form}
      submitLabel={
        form.nextFlat
          ? t('edit.saveAndNext', { flatLabel: form.nextFlat.flatLabel })
          : t('common:save')
      }
    >
      <ReadingNotice flat={flat} />
      <ReadingField
        form={form}
        name="previousReading"
        label={t('edit.reading', { month: formatDate(previousMonth, 'month') })}
        isFrozen={flat.isPreviousFrozen}
        autoFocus={flat.previousReading === null}
      />
      <ReadingField
        form={form}
        name="reading"
        label={t('edit.reading', { month: formatDate(month, 'month') })}
        isFrozen={flat.isFrozen}
        autoFocus={flat.previousReading !== null && flat.reading === null}
      />
      <SwitchField
        control={form.control}
        name="isReplaced"
        label={t('edit.replaced')}
        hint={t('edit.replacedHint')}
      />
      {form.isReplaced && (
        <>
          <ReadingField form={form} name="oldMeterFinal" label={t('edit.oldMeterFinal')} />
          <ReadingField form={form} name="newMeterFirst" label={t('edit.newMeterFirst')} />
        </>
      )}
      {flat.reading !== null && !flat.isFrozen && (
        <RemoveReadingButton
          flatLabel={flat.flatLabel}
          month={month}
          reading={flat.reading}
          onRemove={() => form.removeReading('reading')}
        />
      )}
      {flat.previousReading !== null && !flat.isPreviousFrozen && (
        <RemoveReadingButton
          flatLabel={flat.flatLabel}
          month={previousMonth}
          reading={flat.previousReading}
          onRemove={() => form.removeReading('previousReading')}
        />
      )}
    </FormScreen>
  );
}
