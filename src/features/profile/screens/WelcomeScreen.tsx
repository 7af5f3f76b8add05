import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Profile } from '../../../shared/infrastructure/api/generated';
import { HeroIllustration } from '../../../shared/ui/components/HeroIllustration';
import { FormLoader } from '../../../shared/ui/forms/FormLoader';
import { FormScreen } from '../../../shared/ui/forms/FormScreen';
import { ProfileFields } from '../components/ProfileFields';
import { useProfileForm } from '../hooks/useProfileForm';
import { useProfileQuery } from '../hooks/useProfileQuery';

function WelcomeForm({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation(['profile', 'common']);
  const form = useProfileForm(profile);

  return (
    <FormScreen
      title={t('welcomeTitle')}
      subtitle={t('welcomeSubtitle')}
      form={form}
      submitLabel={t('common:continue')}
    >
      <HeroIllustration width={280} />
      <ProfileFields control={form.control} />
    </FormScreen>
  );
}

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation('profile');
  return (
    <FormLoader title={t('welcomeTitle')} query={useProfileQuery()}>
      {profile => <WelcomeForm profile={profile} />}
    </FormLoader>
  );
}
