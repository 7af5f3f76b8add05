import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBuilding } from '../../../shared/application/buildingContext';
import { Button } from '../../../shared/ui/components/Button';
import { IconButton } from '../../../shared/ui/components/IconButton';
import { Screen } from '../../../shared/ui/layout/Screen';
import { ScreenHeader } from '../../../shared/ui/layout/ScreenHeader';
import { ScrollContent } from '../../../shared/ui/layout/ScrollContent';
import { QueryBoundary } from '../../../shared/ui/states/QueryBoundary';
import { ShareReceiptButton } from '../../receipts';
import { CoveredDuesSection } from '../components/CoveredDuesSection';
import { RecordHistory } from '../../audit';
import { PaymentSummaryCard } from '../components/PaymentSummaryCard';
import { usePaymentQuery } from '../hooks/queries';

export function PaymentScreen({ route }: StaticScreenProps<{ paymentId: string }>): ReactElement {
  const { t } = useTranslation('payments');
  const navigation = useNavigation();
  const query = usePaymentQuery(route.params.paymentId);
  const isAdmin = useBuilding().role === 'admin';
  const canChange = isAdmin && query.data?.deleted === false;

  const editButton = canChange && query.data && (
    <IconButton
      hasOutline
      icon={Pencil}
      label={t('edit.title')}
      onPress={() => navigation.navigate('EditPayment', { payment: query.data })}
    />
  );

  return (
    <Screen
      header={<ScreenHeader title={t('payment')} action={editButton} />}
      footer={query.data && <ShareReceiptButton payment={query.data} />}
    >
      <QueryBoundary query={query} skeleton={{ hasSummary: true, rowCount: 2 }}>
        {payment => (
          <ScrollContent canRefresh>
            <PaymentSummaryCard payment={payment} />
            {!payment.deleted && <CoveredDuesSection payment={payment} />}
            {isAdmin && <RecordHistory entityId={payment.id} />}
            {canChange && (
              <Button
                variant="destructiveOutline"
                icon={Trash}
                label={t('delete.title')}
                onPress={() => navigation.navigate('DeletePayment', { payment })}
              />
            )}
          </ScrollContent>
        )}
      </QueryBoundary>
    </Screen>
  );
}
