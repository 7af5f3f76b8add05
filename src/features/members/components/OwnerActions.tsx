import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Household } from '../../../shared/infrastructure/api/generated';
import { Button } from '../../../shared/ui/components/Button';
import { findFormerOwner } from '../domain/invitee';

export function OwnerActions({ flat }: { flat: Household }): ReactElement {
  const { t } = useTranslation('members');
  const navigation = useNavigation();
  const hasFormerOwner = findFormerOwner(flat) !== null;

  return (
    <>
      {!hasFormerOwner && (
        <Button
          variant={flat.ownerPhone ? 'secondary' : 'primary'}
          icon={UserRoundPlus}
          label={flat.ownerPhone ? t('household.inviteCoOwner') : t('invite.title.owner')}
          onPress={() => navigation.navigate('InviteMember', { role: 'owner', flat })}
        />
      )}
      {flat.ownerPhone !== null && (
        <Button
          variant={hasFormerOwner ? 'primary' : 'secondary'}
          icon={KeyRound}
          label={t('replaceOwner.title')}
          onPress={() => navigation.navigate('ReplaceOwner', { flat })}
        />
      )}
    </>
  );
}
