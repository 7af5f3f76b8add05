import { useNavigation } from '@react-navigation/native';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import ReceiptIndianRupee from 'lucide-react-native/icons/receipt-indian-rupee';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MoreMenu, type MenuSection } from './MoreMenu';

export function AdminMoreScreen(): ReactElement {
  const { t } = useTranslation(['navigation', 'payments', 'flats']);
  const { navigate } = useNavigation();

  const sections: MenuSection[] = [
    {
      title: t('sections.money'),
      items: [
        {
          icon: ReceiptIndianRupee,
          title: t('payments:history.title'),
          subtitle: t('payments:history.description'),
          onPress: () => navigate('PaymentHistory'),
        },
      ],
    },
    {
      title: t('sections.building'),
      items: [
        {
          icon: DoorClosed,
          title: t('flats:title'),
          subtitle: t('flats:description'),
          onPress: () => navigate('Flats'),
        },
      ],
    },
  ];

  return <MoreMenu sections={sections} />;
}
