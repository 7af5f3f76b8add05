import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Profile } from '../../../shared/infrastructure/api/generated';
import { LanguageSelector } from '../../../shared/ui/components/LanguageSelector';
import { Field } from '../../../shared/ui/forms/Field';
import { FormLoader } from '../../../shared/ui/forms/FormLoader';
import { FormScreen } from '../../../shared/ui/forms/FormScreen';
import { useCloseWithToast } from '../../../shared/ui/hooks/useCloseWithToast';
import { ProfileFields } from '../components/ProfileFields';
import { useProfileForm } from '../hooks/useProfileForm';
import { useProfileQuery } from '../hooks/useProfileQuery';

function ProfileForm({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation(['profile', 'common']);
  const closeWithToast = useCloseWithToast();
  const form = useProfileForm(profile, () => closeWithToast(t('saved')));

  return (
    <FormScreen title={t('title')} form={form} submitLabel={t('common:save')}>
      <ProfileFields control={form.control} />
      <Field label={t('common:language')}>
        <LanguageSelector />
      </Field>
    </FormScreen>
  );
}

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation('profile');
  return (
    <FormLoader title={t('title')} query={useProfileQuery()}>
      {profile => <ProfileForm profile={profile} />}
    </FormLoader>
  );
}
