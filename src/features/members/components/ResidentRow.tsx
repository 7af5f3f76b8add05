import UserRoundMinus from 'lucide-react-native/icons/user-round-minus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatPhone } from '../../../shared/domain/phone';
import type { FlatResident } from '../../../shared/infrastructure/api/generated';
import { Avatar } from '../../../shared/ui/components/Avatar';
import { IconButton } from '../../../shared/ui/components/IconButton';
import { getDisplayName } from '../domain/getDisplayName';
import { useResidentRemoval } from '../hooks/membershipChanges';
import { ActionRow } from './ActionRow';

interface ResidentRowProps {
  resident: FlatResident;
  flatLabel: string;
  onPress?: () => void;
}

export function ResidentRow({ resident, flatLabel, onPress }: ResidentRowProps): ReactElement {
  const { t } = useTranslation('members');
  const removal = useResidentRemoval(resident, flatLabel);
  const name = getDisplayName(resident);
  const roleText = t(`roles.${resident.isCoOwner ? 'coOwner' : resident.role}`);

  return (
    <ActionRow
      title={name}
      subtitle={`${roleText}\n${formatPhone(resident.phone)}`}
      leading={<Avatar name={name} />}
      onPress={onPress}
      action={
        <IconButton
          hasOutline
          icon={UserRoundMinus}
          label={t('removeLabel', { name })}
          isDisabled={removal.isPending}
          onPress={removal.confirmChange}
        />
      }
    />
  );
}
