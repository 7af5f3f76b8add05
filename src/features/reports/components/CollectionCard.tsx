import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReportCollection } from '../../../shared/infrastructure/api/generated';
import { Card, Divider } from '../../../shared/ui/components/Card';
import { AmountRow } from '../../../shared/ui/components/DetailRow';
import { ProgressBar } from '../../../shared/ui/components/ProgressBar';
import { Text } from '../../../shared/ui/components/Text';

interface CollectionCardProps {
  collection: ReportCollection;
  hasMonthProgress?: boolean;
}

export function CollectionCard({
  collection,
  hasMonthProgress,
}: CollectionCardProps): ReactElement {
  const { t } = useTranslation('reports');
  const { paidCount, partialCount, pendingCount, dueAmount, paidAmount } = collection;
  const flatCount = paidCount + partialCount + pendingCount;

  return (
    <Card>
      {hasMonthProgress && flatCount > 0 && (
        <>
          <Text size="row" weight="bold">
            {t('collection.paidFlats', { paidCount, flatCount })}
          </Text>
          <ProgressBar label={t('collection.title')} fraction={paidCount / flatCount} />
          <AmountRow label={t('collection.due')} amount={dueAmount} />
          <AmountRow label={t('collection.collected')} amount={paidAmount} />
          <Divider />
        </>
      )}
      <AmountRow label={t('collection.outstanding')} amount={collection.outstandingAmount} />
      <AmountRow label={t('collection.advance')} amount={collection.advanceAmount} />
    </Card>
  );
}
