import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { FlatBalance } from '../../../shared/infrastructure/api/generated';
import { Button } from '../../../shared/ui/components/Button';
import { RowGroup } from '../../../shared/ui/components/Card';
import { IconTile } from '../../../shared/ui/components/IconTile';
import { ListRow } from '../../../shared/ui/components/ListRow';
import { Screen } from '../../../shared/ui/layout/Screen';
import { ScreenHeader } from '../../../shared/ui/layout/ScreenHeader';
import { ScrollContent } from '../../../shared/ui/layout/ScrollContent';
import { usePaymentHistoryQuery } from '../hooks/queries';
import { NothingDueNotice } from './NothingDueNotice';
import { RecentFlatPayments } from './RecentFlatPayments';

interface SettledFlatViewProps {
  balance: FlatBalance;
  onRecordAdvance: () => void;
}

const RECENT_PAYMENT_COUNT = 3;

export function SettledFlatView({ balance, onRecordAdvance }: SettledFlatViewProps): ReactElement {
  const { t } = useTranslation('payments');
  const navigation = useNavigation();
  const { flatId, flatLabel, ownerName, advanceAmount } = balance;
  const latestPayment = usePaymentHistoryQuery(flatId).data?.find(payment => !payment.deleted);

  return (
    <Screen
      header={<ScreenHeader title={flatLabel} subtitle={ownerName} />}
      footer={
        <>
          {latestPayment && (
            <Button
              label={t('record.viewReceipt')}
              onPress={() => navigation.navigate('Payment', { paymentId: latestPayment.id })}
            />
          )}
          <Button
            variant="secondary"
            icon={Plus}
            label={t('record.addAdvance')}
            onPress={onRecordAdvance}
          />
        </>
      }
    >
      <ScrollContent canRefresh>
        <NothingDueNotice advanceAmount={advanceAmount} />
        <RowGroup>
          <ListRow
            title={t('statement')}
            subtitle={t('record.statementHint')}
            leading={<IconTile icon={ScrollText} tone="accent" />}
            onPress={() => navigation.navigate('FlatStatement', { flatId })}
          />
        </RowGroup>
        <RecentFlatPayments
          title={t('record.receipts')}
          flat={{ id: flatId, label: flatLabel }}
          maxCount={RECENT_PAYMENT_COUNT}
        />
      </ScrollContent>
    </Screen>
  );
}
