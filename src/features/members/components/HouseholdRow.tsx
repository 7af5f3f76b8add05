import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import KeyRound from 'lucide-react-native/icons/key-round';
import Share2 from 'lucide-react-native/icons/share-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatPhone } from '../../../shared/domain/phone';
import { joinDetails } from '../../../shared/domain/text';
import type { Household } from '../../../shared/infrastructure/api/generated';
import { ListRow } from '../../../shared/ui/components/ListRow';
import { PillButton } from '../../../shared/ui/components/PillButton';
import { StatusChip } from '../../../shared/ui/components/StatusChip';
import { getDisplayName } from '../domain/getDisplayName';
import { findFormerOwner, findListedInvitee, type Invitee } from '../domain/invitee';
import { useInviteSharing } from '../hooks/useInviteSharing';
import { ActionRow } from './ActionRow';

function InviteButton({
  flatLabel,
  onPress,
}: {
  flatLabel: string;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation('members');
  return (
    <PillButton
      icon={Share2}
      label={t('invite.action')}
      accessibilityLabel={t('invite.actionLabel', { flatLabel })}
      onPress={onPress}
    />
  );
}

function ListedOwnerButton({
  flatLabel,
  invitee,
}: {
  flatLabel: string;
  invitee: Invitee;
}): ReactElement {
  const { shareValidCode } = useInviteSharing(invitee);
  return <InviteButton flatLabel={flatLabel} onPress={shareValidCode} />;
}

function ReplaceOwnerButton({ flat }: { flat: Household }): ReactElement {
  const { t } = useTranslation('members');
  const navigation = useNavigation();
  return (
    <PillButton
      icon={KeyRound}
      label={t('replaceOwner.action')}
      accessibilityLabel={t('replaceOwner.actionLabel', { flatLabel: flat.label })}
      onPress={() => navigation.navigate('ReplaceOwner', { flat })}
    />
  );
}

export function HouseholdRow({ household }: { household: Household }): ReactElement {
  const { t } = useTranslation('members');
  const navigation = useNavigation();
  const { id, label, residents } = household;
  const rowProps = {
    title: label,
    onPress: () => navigation.navigate('Household', { flatId: id }),
  };

  if (residents.length > 0) {
    const status = residents.some(resident => resident.isUnlistedOwner) ? (
      <StatusChip tone="warning" icon={TriangleAlert} label={t('unlisted.chip')} />
    ) : (
      <StatusChip tone="success" icon={Check} label={t('filters.joined')} />
    );
    return (
      <ListRow
        {...rowProps}
        subtitle={residents.map(getDisplayName).join(', ')}
        trailing={status}
      />
    );
  }

  if (findFormerOwner(household)) {
    const subtitle = joinDetails(household.ownerName, t('formerOwner.status'));
    return (
      <ActionRow
        {...rowProps}
        subtitle={subtitle}
        action={<ReplaceOwnerButton flat={household} />}
      />
    );
  }

  const invitee = findListedInvitee(household);
  const ownerText = household.ownerName ?? (invitee && formatPhone(invitee.phone));
  const action = invitee ? (
    <ListedOwnerButton flatLabel={label} invitee={invitee} />
  ) : (
    <InviteButton
      flatLabel={label}
      onPress={() => navigation.navigate('InviteMember', { role: 'owner', flat: { id, label } })}
    />
  );
  return (
    <ActionRow
      {...rowProps}
      subtitle={joinDetails(ownerText, t('filters.notJoined'))}
      action={action}
    />
  );
}
