import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import ReceiptIndianRupee from 'lucide-react-native/icons/receipt-indian-rupee';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBuilding } from '../../../shared/application/buildingContext';
import { useCurrentMonth } from '../../../shared/ui/hooks/useToday';
import { PagedCardList } from '../../../shared/ui/layout/PagedCardList';
import { Screen } from '../../../shared/ui/layout/Screen';
import { ScreenHeader } from '../../../shared/ui/layout/ScreenHeader';
import { EmptyState } from '../../../shared/ui/states/EmptyState';
import { PaymentRow } from '../components/PaymentRow';
import { usePaymentHistoryQuery } from '../hooks/queries';

type PaymentHistoryScreenProps = StaticScreenProps<
  { flat: { id: string; label: string } } | undefined
>;

export function PaymentHistoryScreen({ route }: PaymentHistoryScreenProps): ReactElement {
  const { t } = useTranslation('payments');
  const navigation = useNavigation();
  const month = useCurrentMonth();
  const isAdmin = useBuilding().role === 'admin';
  const flat = route.params?.flat;
  const query = usePaymentHistoryQuery(flat?.id);

  function startRecording(): void {
    if (flat) {
      navigation.navigate('RecordPayment', { flatId: flat.id, month });
    } else {
      navigation.navigate('AdminTabs', { screen: 'Collections' }, { pop: true });
    }
  }

  return (
    <Screen
      header={
        <ScreenHeader title={t('history.title')} subtitle={flat?.label ?? t('history.allFlats')} />
      }
    >
      <PagedCardList
        query={query}
        getKey={payment => payment.id}
        renderRow={payment => <PaymentRow payment={payment} titleField={flat ? 'month' : 'flat'} />}
        emptyState={
          <EmptyState
            icon={ReceiptIndianRupee}
            title={t('history.emptyTitle')}
            message={t('history.emptyMessage')}
            action={isAdmin ? { label: t('record.title'), onPress: startRecording } : undefined}
          />
        }
      />
    </Screen>
  );
}
