import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Settings } from '../../../shared/infrastructure/api/generated';
import { Card } from '../../../shared/ui/components/Card';
import { AmountRow } from '../../../shared/ui/components/DetailRow';
import { AmountField } from '../../../shared/ui/forms/AmountField';
import { FormScreen } from '../../../shared/ui/forms/FormScreen';
import { EffectiveMonthField } from '../components/EffectiveMonthField';
import { ScheduledRatesSection } from '../components/ScheduledRatesSection';
import { useSettingsQuery } from '../hooks/queries';
import { useDueAmountForm } from '../hooks/useDueAmountForm';

export function DueAmountScreen({
  route,
}: StaticScreenProps<{ settings: Settings }>): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const { settings } = route.params;
  const form = useDueAmountForm(settings);
  const { scheduledRates } = useSettingsQuery().data ?? settings;

  return (
    <FormScreen title={t('dueAmount.title')} form={form} submitLabel={t('common:save')}>
      <Card>
        <AmountRow label={t('dueAmount.current')} amount={settings.currentDueAmount} />
      </Card>
      <AmountField
        isProminent
        control={form.control}
        name="dueAmount"
        label={t('dueAmount.label')}
        hint={t('dueAmount.hint')}
      />
      <EffectiveMonthField control={form.control} name="effectiveMonth" />
      <ScheduledRatesSection changes={scheduledRates} />
    </FormScreen>
  );
}
