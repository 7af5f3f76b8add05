import { useNavigation } from '@react-navigation/native';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import IndianRupee from 'lucide-react-native/icons/indian-rupee';
import Megaphone from 'lucide-react-native/icons/megaphone';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FloatingButton } from '../../../shared/ui/components/FloatingButton';
import { useDisclosure } from '../../../shared/ui/hooks/useDisclosure';
import { ActionSheet, type SheetAction } from '../../../shared/ui/overlays/ActionSheet';
import { useOpenCollections } from '../hooks/useOpenCollections';

export function QuickActions(): ReactElement {
  const { t } = useTranslation(['home', 'payments', 'flats']);
  const navigation = useNavigation();
  const openCollections = useOpenCollections();
  const sheet = useDisclosure();

  const actions: SheetAction[] = [
    {
      label: t('payments:record.title'),
      description: t('recordPaymentHint'),
      icon: IndianRupee,
      onPress: openCollections,
    },
    {
      label: t('addExpense'),
      description: t('addExpenseHint'),
      icon: ReceiptText,
      onPress: () => navigation.navigate('AddExpense'),
    },
    {
      label: t('postAnnouncement'),
      description: t('postAnnouncementHint'),
      icon: Megaphone,
      onPress: () => navigation.navigate('PostAnnouncement'),
    },
    {
      label: t('flats:add.title'),
      description: t('addFlatsHint'),
      icon: DoorClosed,
      onPress: () => navigation.navigate('AddFlats'),
    },
  ];

  return (
    <>
      <FloatingButton label={t('quickActions')} onPress={sheet.open} />
      {sheet.isOpen && (
        <ActionSheet title={t('quickActions')} actions={actions} onClose={sheet.close} />
      )}
    </>
  );
}
