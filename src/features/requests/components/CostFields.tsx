import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../../shared/infrastructure/api/generated/constants.gen';
import { AmountField } from '../../../shared/ui/forms/AmountField';
import { BookDateField } from '../../../shared/ui/forms/DateField';
import { SwitchField } from '../../../shared/ui/forms/SwitchField';
import { TextField } from '../../../shared/ui/forms/TextField';
import { PaymentMethodField } from '../../payments';
import type { UpdateValues } from '../domain/updateValues';

interface CostFieldsProps {
  control: Control<UpdateValues>;
  hasLinkedExpense: boolean;
}

export function CostFields({ control, hasLinkedExpense }: CostFieldsProps): ReactElement {
  const { t } = useTranslation('requests');
  const [costText, shouldCreateExpense] = useWatch({
    control,
    name: ['cost', 'shouldCreateExpense'],
  });
  const canCreateExpense = !hasLinkedExpense && costText.trim() !== '';

  return (
    <>
      <AmountField
        control={control}
        name="cost"
        label={t('cost.label')}
        isOptional={!hasLinkedExpense}
        hint={hasLinkedExpense ? t('cost.linkedHint') : undefined}
      />
      {canCreateExpense && (
        <SwitchField
          control={control}
          name="shouldCreateExpense"
          label={t('expense.create')}
          hint={t('expense.createHint')}
        />
      )}
      {canCreateExpense && shouldCreateExpense && (
        <>
          <PaymentMethodField control={control} name="expenseMethod" />
          <BookDateField control={control} name="expenseDate" label={t('expense.date')} />
          <TextField
            isOptional
            control={control}
            name="expenseNote"
            label={t('expense.note')}
            hint={t('expense.noteHint')}
            maxLength={LIMITS.maxNoteLength}
          />
        </>
      )}
    </>
  );
}
