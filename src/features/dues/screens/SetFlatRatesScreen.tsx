import type { StaticScreenProps } from '@react-navigation/native';
import Building from 'lucide-react-native/icons/building';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../shared/i18n/useFormatters';
import type { FlatRate } from '../../../shared/infrastructure/api/generated';
import { AmountField } from '../../../shared/ui/forms/AmountField';
import { FormScreen } from '../../../shared/ui/forms/FormScreen';
import { TileField } from '../../../shared/ui/forms/TileField';
import { EffectiveMonthField, ScheduledRatesSection } from '../../settings';
import { groupScheduledRates } from '../domain/groupScheduledRates';
import { useFlatRatesQuery } from '../hooks/queries';
import { useFlatRatesForm } from '../hooks/useFlatRatesForm';

const MAX_NAMED_FLATS = 4;

export function SetFlatRatesScreen({
  route,
}: StaticScreenProps<{ flats: FlatRate[] }>): ReactElement {
  const { t } = useTranslation(['dues', 'common']);
  const { formatList } = useFormatters();
  const { flats } = route.params;
  const form = useFlatRatesForm(flats);
  const flatIds = new Set(flats.map(flat => flat.flatId));
  const currentFlats = useFlatRatesQuery().data?.filter(flat => flatIds.has(flat.flatId)) ?? flats;
  const subtitle =
    flats.length > MAX_NAMED_FLATS
      ? t('flatCount', { count: flats.length })
      : formatList(flats.map(flat => flat.flatLabel));

  return (
    <FormScreen
      title={t('rates.formTitle')}
      subtitle={subtitle}
      form={form}
      submitLabel={t('common:save')}
    >
      <TileField
        control={form.control}
        name="rateType"
        label={t('rates.type')}
        options={[
          { value: 'own', label: t('rates.own'), icon: Tag },
          { value: 'standard', label: t('rates.standard'), icon: Building },
        ]}
      />
      {form.isOwnRate && (
        <AmountField
          isProminent
          canBeZero
          control={form.control}
          name="amount"
          label={t('rates.amount')}
        />
      )}
      <EffectiveMonthField control={form.control} name="effectiveMonth" />
      <ScheduledRatesSection changes={groupScheduledRates(currentFlats)} />
    </FormScreen>
  );
}
