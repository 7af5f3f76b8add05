import type { StaticScreenProps } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBuilding } from '../../../shared/application/buildingContext';
import { getFirstDate } from '../../../shared/domain/calendar';
import { joinDetails } from '../../../shared/domain/text';
import { useFormatters } from '../../../shared/i18n/useFormatters';
import type { FlatOpeningBalance } from '../../../shared/infrastructure/api/generated';
import { AmountField } from '../../../shared/ui/forms/AmountField';
import { FormScreen } from '../../../shared/ui/forms/FormScreen';
import { TileField } from '../../../shared/ui/forms/TileField';
import { useOpeningBalanceForm } from '../hooks/useOpeningBalanceForm';

export function EditOpeningBalanceScreen({
  route,
}: StaticScreenProps<{ flat: FlatOpeningBalance }>): ReactElement {
  const { t } = useTranslation(['dues', 'common']);
  const { formatDate } = useFormatters();
  const date = formatDate(getFirstDate(useBuilding().startMonth));
  const { flat } = route.params;
  const form = useOpeningBalanceForm(flat);

  return (
    <FormScreen
      title={t('opening.formTitle')}
      subtitle={joinDetails(flat.flatLabel, flat.ownerName)}
      form={form}
      submitLabel={t('common:save')}
    >
      <TileField
        control={form.control}
        name="kind"
        label={t('opening.asOf', { date })}
        options={[
          { value: 'arrears', label: t('opening.arrears'), icon: Clock },
          { value: 'advance', label: t('opening.advance'), icon: CircleCheck },
        ]}
      />
      <AmountField
        isProminent
        canBeZero
        control={form.control}
        name="amount"
        label={t('amount')}
        hint={t('opening.hint')}
      />
    </FormScreen>
  );
}
