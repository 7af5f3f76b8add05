import { useNavigation } from '@react-navigation/native';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/ui/components/Button';
import { useDisclosure } from '../../../shared/ui/hooks/useDisclosure';
import { ActionSheet } from '../../../shared/ui/overlays/ActionSheet';
import type { FlatReference } from '../domain/invitee';

/** An owner of several flats first selects one. */
export function InviteTenantButton({ flats }: { flats: FlatReference[] }): ReactElement | null {
  const { t } = useTranslation('members');
  const navigation = useNavigation();
  const flatSheet = useDisclosure();
  const actions = flats.map(flat => ({
    label: flat.label,
    icon: DoorClosed,
    onPress: () => navigation.navigate('InviteMember', { role: 'tenant', flat }),
  }));
  const [firstAction] = actions;
  if (!firstAction) {
    return null;
  }

  return (
    <>
      <Button
        icon={UserRoundPlus}
        label={t('invite.title.tenant')}
        onPress={actions.length === 1 ? firstAction.onPress : flatSheet.open}
      />
      {flatSheet.isOpen && (
        <ActionSheet title={t('tenants.selectFlat')} actions={actions} onClose={flatSheet.close} />
      )}
    </>
  );
}
