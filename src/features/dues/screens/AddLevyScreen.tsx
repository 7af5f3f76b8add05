import Building from 'lucide-react-native/icons/building';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBuilding } from '../../../shared/application/buildingContext';
import { getFirstDate } from '../../../shared/domain/calendar';
import { useFormatters } from '../../../shared/i18n/useFormatters';
import type { FlatRate } from '../../../shared/infrastructure/api/generated';
import { Card } from '../../../shared/ui/components/Card';
import { AmountRow } from '../../../shared/ui/components/DetailRow';
import { Text } from '../../../shared/ui/components/Text';
import { AmountField } from '../../../shared/ui/forms/AmountField';
import { DateField } from '../../../shared/ui/forms/DateField';
import { FormLoader } from '../../../shared/ui/forms/FormLoader';
import { FormScreen } from '../../../shared/ui/forms/FormScreen';
import { SelectField } from '../../../shared/ui/forms/SelectField';
import { TextField } from '../../../shared/ui/forms/TextField';
import { TileField } from '../../../shared/ui/forms/TileField';
import { FlatChecklist } from '../components/FlatChecklist';
import { useFlatRatesQuery } from '../hooks/queries';
import { useLevyForm, type LevyFormModel } from '../hooks/useLevyForm';

function LevyFields({ form }: { form: LevyFormModel }): ReactElement {
  const { t } = useTranslation(['dues', 'flats']);
  const { formatBlockName } = useFormatters();
  const { startMonth } = useBuilding();
  const { control, blockNames, scope } = form;
  const scopeOptions = [
    { value: 'all', label: t('levies.scopes.all'), icon: LayoutGrid },
    ...(blockNames.length > 0
      ? [{ value: 'block', label: t('levies.scopes.block'), icon: Building }]
      : []),
    { value: 'chosen', label: t('levies.scopes.chosen'), icon: ListChecks },
  ];

  return (
    <>
      <TextField
        control={control}
        name="name"
        label={t('levies.name')}
        placeholder={t('levies.namePlaceholder')}
      />
      <AmountField isProminent control={control} name="amount" label={t('levies.amount')} />
      <DateField
        control={control}
        name="dueDate"
        label={t('dueDate')}
        minDate={getFirstDate(startMonth)}
      />
      <TileField control={control} name="scope" label={t('levies.scope')} options={scopeOptions} />
      {scope === 'block' && (
        <SelectField
          control={control}
          name="blockName"
          label={t('flats:block')}
          options={blockNames.map(name => ({ value: name, label: formatBlockName(name) }))}
        />
      )}
      {scope !== 'chosen' && (
        <Card>
          <AmountRow isTotal label={t('levies.total')} amount={form.totalAmount} />
          <Text color="muted-foreground">{t('levies.notice')}</Text>
        </Card>
      )}
    </>
  );
}

function LevyForm({ flats }: { flats: FlatRate[] }): ReactElement {
  const { t } = useTranslation(['dues', 'common']);
  const form = useLevyForm(flats);
  const isChoosingFlats = form.step?.name === 'flats';

  return (
    <FormScreen
      title={t('levies.add')}
      form={form}
      step={form.step}
      hasOwnScrolling={isChoosingFlats}
      submitLabel={
        form.step?.name === 'details'
          ? t('common:continue')
          : t('levies.action', { count: form.chargedFlatCount })
      }
    >
      {isChoosingFlats ? (
        <FlatChecklist flats={flats} selection={form.selection} />
      ) : (
        <LevyFields form={form} />
      )}
    </FormScreen>
  );
}

export function AddLevyScreen(): ReactElement {
  const { t } = useTranslation('dues');

  return (
    <FormLoader title={t('levies.add')} query={useFlatRatesQuery()}>
      {flats => <LevyForm flats={flats} />}
    </FormLoader>
  );
}
