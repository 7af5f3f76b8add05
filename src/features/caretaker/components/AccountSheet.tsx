import { useNavigation } from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import DoorOpen from 'lucide-react-native/icons/door-open';
import LogOut from 'lucide-react-native/icons/log-out';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../../../shared/ui/overlays/ConfirmationProvider';
import { Sheet } from '../../../shared/ui/overlays/Sheet';
import { useSignOut } from '../../auth';
import { isUnsent } from '../domain/queueEntry';
import { useQueueEntries } from '../hooks/useQueueEntries';
import { LargeRow } from './LargeRow';

export function AccountSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation(['caretaker', 'navigation', 'auth']);
  const navigation = useNavigation();
  const signOut = useSignOut();
  const requestConfirmation = useConfirmation();
  const unsentCount = useQueueEntries().filter(isUnsent).length;

  function openLeaveScreen(): void {
    navigation.navigate('LeaveBuilding');
  }

  function confirmLeaving(): void {
    requestConfirmation({
      title: t('auth:signOut.unsentTitle'),
      message: t('account.leaveWithUnsent', { unsentCount }),
      confirmLabel: t('navigation:menu.LeaveBuilding'),
      isDestructive: true,
      onConfirm: openLeaveScreen,
    });
  }

  const actions = [
    { icon: User, label: t('account.profile'), onPress: () => navigation.navigate('Profile') },
    {
      icon: ArrowLeftRight,
      label: t('navigation:menu.BuildingPicker'),
      onPress: () => navigation.navigate('BuildingPicker'),
    },
    {
      icon: ShieldCheck,
      label: t('navigation:menu.Privacy'),
      onPress: () => navigation.navigate('Privacy'),
    },
    {
      icon: DoorOpen,
      label: t('navigation:menu.LeaveBuilding'),
      onPress: unsentCount > 0 ? confirmLeaving : openLeaveScreen,
    },
    { icon: LogOut, label: t('auth:signOut.action'), onPress: signOut },
  ];

  return (
    <Sheet title={t('account.title')} onClose={onClose}>
      {slideOut =>
        actions.map(action => (
          <LargeRow
            key={action.label}
            {...action}
            onPress={() =>
              slideOut(() => {
                onClose();
                action.onPress();
              })
            }
          />
        ))
      }
    </Sheet>
  );
}
