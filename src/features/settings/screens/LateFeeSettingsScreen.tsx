import type { StaticScreenProps } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formatRupees, parseAmount } from '../../../shared/domain/money';
import { useFormatters } from '../../../shared/i18n/useFormatters';
import type { Settings } from '../../../shared/infrastructure/api/generated';
import { Notice } from '../../../shared/ui/components/Notice';
import { AmountField } from '../../../shared/ui/forms/AmountField';
import { FormScreen } from '../../../shared/ui/forms/FormScreen';
import { SwitchField } from '../../../shared/ui/forms/SwitchField';
import { useSettingsForm } from '../hooks/useSettingsForm';

export function LateFeeSettingsScreen({
  route,
}: StaticScreenProps<{ settings: Settings }>): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const { formatDate } = useFormatters();
  const { lateFeeEnabled, lateFee, dueDay, nextLateFeeDate } = route.params.settings;
  const form = useSettingsForm(
    { isEnabled: lateFeeEnabled, amount: lateFee > 0 ? formatRupees(lateFee) : '' },
    values => ({
      lateFeeEnabled: values.isEnabled,
      lateFee: values.isEnabled ? (parseAmount(values.amount) ?? lateFee) : lateFee,
    }),
  );
  const isEnabled = useWatch({ control: form.control, name: 'isEnabled' });

  return (
    <FormScreen title={t('lateFee.title')} form={form} submitLabel={t('common:save')}>
      <SwitchField
        control={form.control}
        name="isEnabled"
        label={t('lateFee.enable')}
        hint={t('lateFee.enableHint', { dueDay })}
      />
      {isEnabled && (
        <>
          <AmountField
            isProminent
            control={form.control}
            name="amount"
            label={t('lateFee.amount')}
            hint={
              nextLateFeeDate
                ? t('lateFee.next', { date: formatDate(nextLateFeeDate) })
                : t('lateFee.notRetroactive')
            }
          />
          <Notice icon={Info} message={t('lateFee.waiverRule')} />
        </>
      )}
    </FormScreen>
  );
}
