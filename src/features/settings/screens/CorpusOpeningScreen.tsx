import type { StaticScreenProps } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBuilding } from '../../../shared/application/buildingContext';
import { getFirstDate } from '../../../shared/domain/calendar';
import { formatRupees, parseValidAmount } from '../../../shared/domain/money';
import { useFormatters } from '../../../shared/i18n/useFormatters';
import type { Settings } from '../../../shared/infrastructure/api/generated';
import { Notice } from '../../../shared/ui/components/Notice';
import { AmountField } from '../../../shared/ui/forms/AmountField';
import { FormScreen } from '../../../shared/ui/forms/FormScreen';
import { useSettingsForm } from '../hooks/useSettingsForm';

export function CorpusOpeningScreen({
  route,
}: StaticScreenProps<{ settings: Settings }>): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const { formatDate } = useFormatters();
  const date = formatDate(getFirstDate(useBuilding().startMonth));
  const form = useSettingsForm(
    { amount: formatRupees(route.params.settings.corpusOpening) },
    ({ amount }) => ({
      corpusOpening: parseValidAmount(amount),
    }),
  );

  return (
    <FormScreen title={t('corpusOpening.title')} form={form} submitLabel={t('common:save')}>
      <AmountField
        isProminent
        canBeZero
        control={form.control}
        name="amount"
        label={t('corpusOpening.label', { date })}
        hint={t('corpusOpening.hint')}
      />
      <Notice icon={Info} message={t('corpusOpening.effect')} />
    </FormScreen>
  );
}
