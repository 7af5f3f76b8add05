import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBuilding } from '../../../shared/application/buildingContext';
import type { MemberFlat } from '../../../shared/infrastructure/api/generated';
import { LIMITS } from '../../../shared/infrastructure/api/generated/constants.gen';
import { FormScreen } from '../../../shared/ui/forms/FormScreen';
import { SelectField } from '../../../shared/ui/forms/SelectField';
import { TextField } from '../../../shared/ui/forms/TextField';
import { AttachmentField } from '../../files';
import { useRaiseRequestForm } from '../hooks/useRaiseRequestForm';

export function RaiseRequestScreen({
  route,
}: StaticScreenProps<{ flat: MemberFlat }>): ReactElement {
  const { t } = useTranslation('requests');
  const { flat } = route.params;
  const form = useRaiseRequestForm(flat.id);
  const { control } = form;
  const flatOptions = useBuilding().flats.map(({ id, label }) => ({ value: id, label }));
  const hasMultipleFlats = flatOptions.length > 1;

  return (
    <FormScreen
      title={t('raise.title')}
      subtitle={hasMultipleFlats ? null : flat.label}
      form={form}
      submitLabel={t('raise.action')}
    >
      {hasMultipleFlats && (
        <SelectField
          control={control}
          name="flatId"
          label={t('raise.flat')}
          options={flatOptions}
        />
      )}
      <TextField
        control={control}
        name="title"
        label={t('raise.problem')}
        placeholder={t('raise.problemPlaceholder')}
      />
      <TextField
        isOptional
        multiline
        control={control}
        name="description"
        label={t('raise.description')}
        placeholder={t('raise.descriptionPlaceholder')}
        maxLength={LIMITS.maxNoteLength}
      />
      <AttachmentField control={control} name="fileId" label={t('photo')} />
    </FormScreen>
  );
}
