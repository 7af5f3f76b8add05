import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../shared/i18n/useFormatters';
import type { Flat } from '../../../shared/infrastructure/api/generated';
import { FormScreen } from '../../../shared/ui/forms/FormScreen';
import { PhoneField } from '../../../shared/ui/forms/PhoneField';
import { SelectField } from '../../../shared/ui/forms/SelectField';
import { TextField } from '../../../shared/ui/forms/TextField';
import { OwnerChangeSheet } from '../components/OwnerChangeSheet';
import { useBlocksQuery } from '../hooks/queries';
import { useEditFlatForm } from '../hooks/useEditFlatForm';

export function EditFlatScreen({ route }: StaticScreenProps<{ flat: Flat }>): ReactElement {
  const { t } = useTranslation(['flats', 'common']);
  const { formatBlockName } = useFormatters();
  const form = useEditFlatForm(route.params.flat);
  const { control } = form;
  const blockOptions = (useBlocksQuery().data ?? [])
    .filter(block => !block.archived)
    .map(block => ({ value: block.id, label: formatBlockName(block.name) }));

  return (
    <FormScreen
      title={t('edit')}
      subtitle={route.params.flat.label}
      form={form}
      submitLabel={t('common:save')}
    >
      {blockOptions.length > 0 && (
        <SelectField
          control={control}
          name="blockId"
          label={t('block')}
          options={[...blockOptions, { value: null, label: t('noBlock') }]}
        />
      )}
      <TextField control={control} name="number" label={t('number')} autoCapitalize="characters" />
      <TextField
        isOptional
        control={control}
        name="ownerName"
        label={t('ownerName')}
        autoCapitalize="words"
      />
      <PhoneField
        isOptional
        control={control}
        name="ownerPhone"
        label={t('ownerPhone')}
        hint={t('ownerPhoneHint')}
      />
      {form.ownerChangeSheet.isOpen && (
        <OwnerChangeSheet onSelect={form.submitOwnerChange} onClose={form.ownerChangeSheet.close} />
      )}
    </FormScreen>
  );
}
