import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../../shared/infrastructure/api/generated/constants.gen';
import { AmountField } from '../../../shared/ui/forms/AmountField';
import { DateField } from '../../../shared/ui/forms/DateField';
import { FormScreen } from '../../../shared/ui/forms/FormScreen';
import { IntegerField } from '../../../shared/ui/forms/IntegerField';
import { TextField } from '../../../shared/ui/forms/TextField';
import { AttachmentField } from '../../files';
import { VendorField } from '../../vendors';
import type { ContractFormParams } from '../domain/contractValues';
import { useContractForm } from '../hooks/useContractForm';

export function ContractFormScreen({ route }: StaticScreenProps<ContractFormParams>): ReactElement {
  const { t } = useTranslation(['contracts', 'expenses', 'common']);
  const form = useContractForm(route.params);
  const { control } = form;
  const startDate = useWatch({ control, name: 'startDate' });

  return (
    <FormScreen
      title={t(`actions.${route.params.mode}`)}
      form={form}
      submitLabel={t('common:save')}
    >
      <TextField
        control={control}
        name="title"
        label={t('name')}
        placeholder={t('namePlaceholder')}
      />
      <VendorField control={control} name="vendorId" />
      <DateField control={control} name="startDate" label={t('startDate')} />
      <DateField control={control} name="endDate" label={t('endDate')} minDate={startDate} />
      <IntegerField
        control={control}
        name="remindDaysBefore"
        label={t('remindDaysBefore')}
        hint={t('remindHint')}
        min={0}
        max={LIMITS.maxRemindDaysBefore}
      />
      <AttachmentField canAttachPdf control={control} name="fileId" label={t('document')} />
      <AmountField
        isOptional
        control={control}
        name="amount"
        label={t('amount')}
        hint={t('amountHint')}
      />
      <TextField
        isOptional
        multiline
        control={control}
        name="note"
        label={t('expenses:note')}
        maxLength={LIMITS.maxNoteLength}
      />
    </FormScreen>
  );
}
