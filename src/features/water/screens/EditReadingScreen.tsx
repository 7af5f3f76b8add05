import type { StaticScreenProps } from '@react-navigation/native';
import Droplet from 'lucide-react-native/icons/droplet';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { addMonths } from '../../../shared/domain/calendar';
import { useFormatters } from '../../../shared/i18n/useFormatters';
import type { FlatReading } from '../../../shared/infrastructure/api/generated';
import { Notice } from '../../../shared/ui/components/Notice';
import { FormScreen } from '../../../shared/ui/forms/FormScreen';
import { SwitchField } from '../../../shared/ui/forms/SwitchField';
import { ReadingField } from '../components/ReadingField';
import { useReadingForm, type ReadingParams } from '../hooks/useReadingForm';
import { useUnitFormatters } from '../hooks/useUnitFormatters';

function ReadingNotice({ flat }: { flat: FlatReading }): ReactElement | null {
  const { t } = useTranslation('water');
  const { formatConsumption } = useUnitFormatters();
  const { consumption, usualConsumption } = flat;

  if (flat.isPossibleLeak && consumption !== null && usualConsumption !== null) {
    const message = t('edit.leak', {
      units: formatConsumption(consumption),
      usualUnits: formatConsumption(usualConsumption),
    });
    return <Notice tone="warning" icon={Droplet} title={t('possibleLeak')} message={message} />;
  }
  if (flat.blockReason === 'reading_decreased') {
    return <Notice tone="warning" icon={Info} message={t('edit.decreased')} />;
  }
  return flat.previousReading === null ? <Notice icon={Info} message={t('edit.baseline')} /> : null;
}

export function EditReadingScreen({ route }: StaticScreenProps<ReadingParams>): ReactElement {
  const { t } = useTranslation(['water', 'common']);
  const { formatDate } = useFormatters();
  const form = useReadingForm(route.params);
  const { month, flat } = route.params;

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
        label={t('edit.reading', { month: formatDate(addMonths(month, -1), 'month') })}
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
    </FormScreen>
  );
}
