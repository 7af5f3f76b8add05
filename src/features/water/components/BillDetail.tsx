import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getCalendarDate } from '../../../shared/domain/calendar';
import { joinDetails } from '../../../shared/domain/text';
import { useFormatters } from '../../../shared/i18n/useFormatters';
import type { WaterBill } from '../../../shared/infrastructure/api/generated';
import { Button } from '../../../shared/ui/components/Button';
import { DetailRow } from '../../../shared/ui/components/DetailRow';
import { SectionHeader } from '../../../shared/ui/components/Section';
import { StatusChip } from '../../../shared/ui/components/StatusChip';
import { useIsOnline } from '../../../shared/ui/hooks/useIsOnline';
import { CardList } from '../../../shared/ui/layout/CardList';
import { QueryBoundary } from '../../../shared/ui/states/QueryBoundary';
import { useWaterBillQuery } from '../hooks/queries';
import { useReverseWaterBill } from '../hooks/useReverseWaterBill';
import { BillSummaryCard } from './BillSummaryCard';
import { ShareRow } from './ShareRow';

function BillOverview({ bill }: { bill: WaterBill }): ReactElement {
  const { t } = useTranslation('water');
  const { formatDate } = useFormatters();
  const isOnline = useIsOnline();
  const { isPending, confirmReversal } = useReverseWaterBill(bill);
  const status = bill.reversed ? (
    <StatusChip tone="neutral" icon={Ban} label={t('bill.reversed')} />
  ) : (
    <StatusChip tone="success" icon={Check} label={t('bill.posted')} />
  );

  return (
    <>
      <BillSummaryCard bill={bill} status={status}>
        <DetailRow
          label={t('bill.billingMonth')}
          value={formatDate(bill.billingMonth, 'monthYear')}
        />
        <DetailRow
          label={t('bill.postedBy')}
          value={joinDetails(
            bill.postedByName,
            formatDate(getCalendarDate(bill.postedAt), 'dayMonth'),
          )}
        />
      </BillSummaryCard>
      {!bill.reversed && (
        <Button
          variant="destructiveOutline"
          icon={Undo2}
          label={t('reverse.action')}
          isDisabled={!isOnline}
          isLoading={isPending}
          onPress={confirmReversal}
        />
      )}
    </>
  );
}

export function BillDetail({
  billId,
  toolbar,
}: {
  billId: string;
  toolbar?: ReactNode;
}): ReactElement {
  const { t } = useTranslation('water');
  const query = useWaterBillQuery(billId);

  return (
    <QueryBoundary
      query={query}
      skeleton={{ hasSummary: true, rowCount: 5 }}
      offlineMessage={t('offline')}
    >
      {bill => (
        <CardList
          canRefresh
          header={
            <View>
              <View className="gap-3">
                {toolbar}
                <BillOverview bill={bill} />
              </View>
              <SectionHeader title={t('bill.shares')} />
            </View>
          }
          items={bill.shares}
          getKey={share => share.flatId}
          renderRow={share => <ShareRow share={share} />}
        />
      )}
    </QueryBoundary>
  );
}
