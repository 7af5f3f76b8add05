import type { StaticScreenProps } from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../shared/ui/components/Notice';
import { FormScreen } from '../../../shared/ui/forms/FormScreen';
import { PhoneField } from '../../../shared/ui/forms/PhoneField';
import type { InviteTarget } from '../domain/invitee';
import { useInviteForm } from '../hooks/useInviteForm';

export function InviteMemberScreen({ route }: StaticScreenProps<InviteTarget>): ReactElement {
  const { t } = useTranslation('members');
  const { role, flat } = route.params;
  const form = useInviteForm(route.params);

  return (
    <FormScreen
      title={t(`invite.title.${role}`)}
      subtitle={flat?.label}
      form={form}
      submitLabel={t('invite.share')}
    >
      <PhoneField
        control={form.control}
        name="phone"
        label={t(`invite.phone.${role}`)}
        hint={t('invite.phoneHint')}
        onSubmitEditing={form.submitForm}
      />
      <Notice icon={Eye} message={t(`invite.access.${role}`)} />
    </FormScreen>
  );
}
