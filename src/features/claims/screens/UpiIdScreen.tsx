import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../../shared/infrastructure/api/generated/constants.gen';
import { Notice } from '../../../shared/ui/components/Notice';
import { TextButton } from '../../../shared/ui/components/TextButton';
import { FormLoader } from '../../../shared/ui/forms/FormLoader';
import { FormScreen } from '../../../shared/ui/forms/FormScreen';
import { TextField } from '../../../shared/ui/forms/TextField';
import { useSettingsQuery } from '../../settings';
import { useUpiIdForm } from '../hooks/useUpiIdForm';

const UPI_ID_PATTERN = new RegExp(LIMITS.upiIdPattern);

function UpiIdForm({ savedUpiId }: { savedUpiId: string | null }): ReactElement {
  const { t } = useTranslation(['claims', 'common']);
  const form = useUpiIdForm(savedUpiId);

  return (
    <FormScreen
      title={t('upiId.title')}
      subtitle={t('upiId.subtitle')}
      form={form}
      submitLabel={t('common:save')}
    >
      <TextField
        control={form.control}
        name="upiId"
        label={t('upiId.label')}
        hint={t('upiId.hint')}
        placeholder="name@bank"
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        validate={text => (UPI_ID_PATTERN.test(text) ? undefined : t('upiId.invalid'))}
      />
      <Notice tone="accent" icon={Bell} message={t('upiId.consequence')} />
      {savedUpiId !== null && (
        <TextButton color="destructive" label={t('upiId.remove')} onPress={form.requestRemoval} />
      )}
    </FormScreen>
  );
}

export function UpiIdScreen(): ReactElement {
  const { t } = useTranslation('claims');
  const query = useSettingsQuery();

  return (
    <FormLoader title={t('upiId.title')} query={query}>
      {settings => <UpiIdForm savedUpiId={settings.upiId} />}
    </FormLoader>
  );
}
