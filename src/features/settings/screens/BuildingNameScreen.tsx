import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Settings } from '../../../shared/infrastructure/api/generated';
import { FormScreen } from '../../../shared/ui/forms/FormScreen';
import { TextField } from '../../../shared/ui/forms/TextField';
import { useSettingsForm } from '../hooks/useSettingsForm';

export function BuildingNameScreen({
  route,
}: StaticScreenProps<{ settings: Settings }>): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const form = useSettingsForm({ name: route.params.settings.name }, ({ name }) => ({
    name: name.trim(),
  }));

  return (
    <FormScreen title={t('name')} form={form} submitLabel={t('common:save')}>
      <TextField
        control={form.control}
        name="name"
        label={t('name')}
        hint={t('nameHint')}
        autoCapitalize="words"
      />
    </FormScreen>
  );
}
