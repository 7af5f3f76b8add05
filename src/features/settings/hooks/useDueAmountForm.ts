import { useForm } from 'react-hook-form';
import { addMonths, type Month } from '../../../shared/domain/calendar';
import { formatRupees, parseValidAmount } from '../../../shared/domain/money';
import type { Settings } from '../../../shared/infrastructure/api/generated';
import { buildFormModel, type FormModel } from '../../../shared/ui/forms/FormModel';
import { useCurrentMonth } from '../../../shared/ui/hooks/useToday';
import { useRepricingConfirmation } from './useRepricingConfirmation';
import { useSettingsMutation } from './useSettingsForm';

interface DueAmountValues {
  dueAmount: string;
  effectiveMonth: Month;
}

export function useDueAmountForm(settings: Settings): FormModel<DueAmountValues> {
  const nextMonth = addMonths(useCurrentMonth(), 1);
  const [nextRate] = settings.scheduledRates;
  const form = useForm({
    defaultValues: {
      dueAmount: formatRupees(nextRate?.amount ?? settings.currentDueAmount),
      effectiveMonth: nextRate?.effectiveMonth ?? nextMonth,
    },
  });

  const mutation = useSettingsMutation(({ dueAmount, effectiveMonth }: DueAmountValues) => ({
    dueAmount: parseValidAmount(dueAmount),
    effectiveMonth,
  }));
  const confirmedMutation = useRepricingConfirmation(mutation, ({ dueAmount, effectiveMonth }) => ({
    amount: parseValidAmount(dueAmount),
    effectiveMonth,
  }));
  return buildFormModel(form, confirmedMutation);
}
