import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { addMonths, getFirstDate } from '../../../shared/domain/calendar';
import { useFormatters } from '../../../shared/i18n/useFormatters';
import { LIMITS } from '../../../shared/infrastructure/api/generated/constants.gen';
import { AmountField } from '../../../shared/ui/forms/AmountField';
import { MonthField } from '../../../shared/ui/forms/MonthField';
import { TextField } from '../../../shared/ui/forms/TextField';
import { useCurrentMonth } from '../../../shared/ui/hooks/useToday';
import type { BuildingValues } from '../hooks/useCreateBuildingScreen';

export function BuildingFields({ control }: { control: Control<BuildingValues> }): ReactElement {
  const { t } = useTranslation('buildings');
  const { formatDate } = useFormatters();
  const currentMonth = useCurrentMonth();
  const startMonth = useWatch({ control, name: 'startMonth' });

  return (
    <>
      <TextField control={control} name="name" label={t('create.name')} autoCapitalize="words" />
      <AmountField control={control} name="dueAmount" label={t('create.dueAmount')} />
      <MonthField
        control={control}
        name="startMonth"
        label={t('create.startMonth')}
        hint={t('create.startMonthHint')}
        minMonth={addMonths(currentMonth, -LIMITS.maxStartMonthsBack)}
      />
      <AmountField
        isOptional
        canBeZero
        control={control}
        name="corpusOpening"
        label={t('create.corpusOpening')}
        hint={t('create.corpusOpeningHint', { date: formatDate(getFirstDate(startMonth)) })}
      />
    </>
  );
}
