import { useNavigation } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatPhone } from '../../../shared/domain/phone';
import type { FlatDetail, FlatResident } from '../../../shared/infrastructure/api/generated';
import { Avatar } from '../../../shared/ui/components/Avatar';
import { RowGroup } from '../../../shared/ui/components/Card';
import { IconTile } from '../../../shared/ui/components/IconTile';
import { ListRow } from '../../../shared/ui/components/ListRow';
import { Section } from '../../../shared/ui/components/Section';

function AccessRow({
  resident,
  onPress,
}: {
  resident: FlatResident;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation('members');
  const name = resident.name ?? formatPhone(resident.phone);

  if (resident.isUnlistedOwner) {
    return (
      <ListRow
        title={name}
        subtitle={t('unlisted.hint')}
        leading={<IconTile icon={TriangleAlert} tone="warning" />}
        onPress={onPress}
      />
    );
  }
  return (
    <ListRow
      title={name}
      subtitle={t(`roles.${resident.isCoOwner ? 'coOwner' : resident.role}`)}
      leading={<Avatar name={name} />}
      onPress={onPress}
    />
  );
}

export function FlatAccessSection({ flat }: { flat: FlatDetail }): ReactElement | null {
  const { t } = useTranslation('members');
  const navigation = useNavigation();
  const canInviteOwner = !flat.archived && !flat.hasOwnerJoined;
  const openHousehold = (): void => navigation.navigate('Household', { flatId: flat.id });
  if (flat.residents.length === 0 && !canInviteOwner) {
    return null;
  }

  return (
    <Section title={t('household.access')}>
      <RowGroup>
        {flat.residents.map(resident => (
          <AccessRow key={resident.userId} resident={resident} onPress={openHousehold} />
        ))}
        {canInviteOwner && (
          <ListRow
            title={t('invite.title.owner')}
            subtitle={t('household.ownerNotJoined')}
            leading={<IconTile icon={UserRoundPlus} tone="accent" />}
            onPress={openHousehold}
          />
        )}
      </RowGroup>
    </Section>
  );
}
