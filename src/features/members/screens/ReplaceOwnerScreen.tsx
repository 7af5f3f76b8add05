import type { StaticScreenProps } from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../../shared/domain/text';
import type { Flat } from '../../../shared/infrastructure/api/generated';
import { Notice } from '../../../shared/ui/components/Notice';
import { FormScreen } from '../../../shared/ui/forms/FormScreen';
import { PhoneField } from '../../../shared/ui/forms/PhoneField';
import { TextField } from '../../../shared/ui/forms/TextField';
import { useReplaceOwnerForm } from '../hooks/useReplaceOwnerForm';

export function ReplaceOwnerScreen({ route }: StaticScreenProps<{ flat: Flat }>): ReactElement {
  const { t } = useTranslation(['members', 'common']);
  const { flat } = route.params;
  const form = useReplaceOwnerForm(flat);

  return (
    <FormScreen
      title={t('replaceOwner.title')}
      subtitle={joinDetails(flat.label, flat.ownerName)}
      form={form}
      submitLabel={t('common:save')}
    >
      <TextField
        control={form.control}
        name="ownerName"
        label={t('replaceOwner.name')}
        autoCapitalize="words"
      />
      <PhoneField
        control={form.control}
        name="ownerPhone"
        label={t('replaceOwner.phone')}
        onSubmitEditing={form.submitForm}
      />
      <Notice icon={Eye} message={t('replaceOwner.access')} />
    </FormScreen>
  );
}
