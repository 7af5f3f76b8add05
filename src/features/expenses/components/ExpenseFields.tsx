import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../../shared/infrastructure/api/generated/constants.gen';
import { AmountField } from '../../../shared/ui/forms/AmountField';
import { BookDateField } from '../../../shared/ui/forms/DateField';
import { TextField } from '../../../shared/ui/forms/TextField';
import { AttachmentField } from '../../files';
import { PaymentMethodField } from '../../payments';
import { VendorField } from '../../vendors';
import type { ExpenseValues } from '../domain/expenseValues';
import { ExpenseCategoryField } from './ExpenseCategoryField';

export function ExpenseFields({ control }: { control: Control<ExpenseValues> }): ReactElement {
  const { t } = useTranslation(['expenses', 'payments']);

  return (
    <>
      <AmountField isProminent control={control} name="amount" label={t('payments:amount')} />
      <ExpenseCategoryField control={control} name="category" />
      <TextField
        isOptional
        control={control}
        name="note"
        label={t('note')}
        placeholder={t('notePlaceholder')}
        maxLength={LIMITS.maxNoteLength}
      />
      <BookDateField control={control} name="date" label={t('payments:date')} />
      <VendorField control={control} name="vendorId" />
      <PaymentMethodField control={control} name="method" />
      <AttachmentField
        canAttachPdf
        control={control}
        name="fileId"
        label={t('bill')}
        hint={t('billHint')}
      />
    </>
  );
}
