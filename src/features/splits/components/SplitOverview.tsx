import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import Info from 'lucide-react-native/icons/info';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getCalendarDate } from '../../../shared/domain/calendar';
import { formatAmount } from '../../../shared/domain/money';
import { useFormatters } from '../../../shared/i18n/useFormatters';
import type { SplitDetail } from '../../../shared/infrastructure/api/generated';
import { AmountRow, DetailRow } from '../../../shared/ui/components/DetailRow';
import { Notice } from '../../../shared/ui/components/Notice';
import { ProgressBar } from '../../../shared/ui/components/ProgressBar';
import { SectionHeader } from '../../../shared/ui/components/Section';
import { SummaryCard } from '../../../shared/ui/components/SummaryCard';

function OwnShareNotice({ split }: { split: SplitDetail }): ReactElement | null {
  const { t } = useTranslation('splits');
  if (split.isCreator || !split.myShare) {
    return null;
  }

  const values = {
    name: split.creatorName ?? t('neighbour'),
    amount: formatAmount(split.myShare.amount),
  };
  if (split.myShare.settled) {
    return <Notice tone="success" icon={CircleCheck} message={t('own.settled', values)} />;
  }
  return (
    <Notice
      tone="warning"
      icon={Clock}
      title={t('own.pending', values)}
      message={split.hasCreatorLeft ? t('own.creatorLeft') : t('own.hint')}
    />
  );
}

/** Everything above the list of shares. */
export function SplitOverview({ split }: { split: SplitDetail }): ReactElement {
  const { t } = useTranslation('splits');
  const { formatDate } = useFormatters();
  const { total, unsettledAmount, isCreator, shares } = split;
  const settledCount = shares.filter(share => share.settled).length;
  const progressText = t('progress', { settledCount, shareCount: shares.length });

  return (
    <>
      <View className="gap-3 pb-1">
        <SummaryCard icon={Users} tone="accent" title={formatAmount(total)} subtitle={split.title}>
          <DetailRow
            label={t('paidBy')}
            value={isCreator ? t('you') : (split.creatorName ?? t('neighbour'))}
          />
          <DetailRow label={t('date')} value={formatDate(getCalendarDate(split.createdAt))} />
          <AmountRow label={t('unsettled')} amount={unsettledAmount} />
          <ProgressBar label={progressText} fraction={1 - unsettledAmount / total} />
        </SummaryCard>
        <OwnShareNotice split={split} />
        {isCreator && unsettledAmount > 0 && <Notice icon={Info} message={t('settle.hint')} />}
      </View>
      <SectionHeader title={progressText} />
    </>
  );
}
