import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { BuildingMember } from '../../../shared/infrastructure/api/generated';
import { Avatar } from '../../../shared/ui/components/Avatar';
import { ListRow } from '../../../shared/ui/components/ListRow';
import { getDisplayName } from '../domain/getDisplayName';
import { useRoleText } from '../hooks/useRoleText';

interface MemberRowProps {
  member: BuildingMember;
  /** Defaults to opening the member's screen. */
  onPress?: () => void;
}

export function MemberRow({ member, onPress }: MemberRowProps): ReactElement {
  const navigation = useNavigation();
  const getRoleText = useRoleText();
  const name = getDisplayName(member);

  return (
    <ListRow
      title={name}
      subtitle={getRoleText(member)}
      leading={<Avatar name={name} />}
      onPress={onPress ?? (() => navigation.navigate('Member', { userId: member.userId }))}
    />
  );
}
