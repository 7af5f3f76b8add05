import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useBuilding } from '../../../shared/application/buildingContext';
import { addMonths } from '../../../shared/domain/calendar';
import type { FormFieldProps } from '../../../shared/ui/forms/Field';
import { MonthField } from '../../../shared/ui/forms/MonthField';
import { useCurrentMonth } from '../../../shared/ui/hooks/useToday';
import { useSettingsQuery } from '../hooks/queries';

export function EffectiveMonthField<Values extends FieldValues>(
  props: Pick<FormFieldProps<Values>, 'control' | 'name'>,
): ReactElement {
  const { t } = useTranslation('settings');
  const { startMonth } = useBuilding();
  const nextMonth = addMonths(useCurrentMonth(), 1);
  const maxMonth = useSettingsQuery().data?.maxEffectiveMonth ?? nextMonth;

  return (
    <MonthField
      {...props}
      label={t('effectiveMonth')}
      hint={t('effectiveMonthHint')}
      minMonth={startMonth}
      maxMonth={maxMonth}
    />
  );
}
