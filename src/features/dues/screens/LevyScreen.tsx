import type { StaticScreenProps } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatAmount } from '../../../shared/domain/money';
import { useFormatters } from '../../../shared/i18n/useFormatters';
import type { Levy } from '../../../shared/infrastructure/api/generated';
import { AmountRow, DetailRow } from '../../../shared/ui/components/DetailRow';
import { IconButton } from '../../../shared/ui/components/IconButton';
import { SummaryCard } from '../../../shared/ui/components/SummaryCard';
import { CardList } from '../../../shared/ui/layout/CardList';
import { Screen } from '../../../shared/ui/layout/Screen';
import { ScreenHeader } from '../../../shared/ui/layout/ScreenHeader';
import { QueryBoundary } from '../../../shared/ui/states/QueryBoundary';
import { DUE_STYLES } from '../components/dueStyles';
import { LevyFlatRow } from '../components/LevyFlatRow';
import { LevyProgress } from '../components/LevyProgress';
import { useLevyQuery } from '../hooks/queries';
import { useLevyCancellation } from '../hooks/useLevyCancellation';

function LevySummary({ levy }: { levy: Levy }): ReactElement {
  const { t } = useTranslation('dues');
  const { formatDate } = useFormatters();

  return (
    <View className="pb-3">
      <SummaryCard
        {...DUE_STYLES.levy}
        title={formatAmount(levy.collectedAmount)}
        subtitle={t('levies.collected')}
      >
        <LevyProgress levy={levy} />
        <AmountRow label={t('levies.raised')} amount={levy.raisedAmount} />
        <AmountRow label={t('levies.amount')} amount={levy.amount} />
        <DetailRow label={t('dueDate')} value={formatDate(levy.dueDate)} />
      </SummaryCard>
    </View>
  );
}

export function LevyScreen({ route }: StaticScreenProps<{ levyId: string }>): ReactElement {
  const { t } = useTranslation('dues');
  const query = useLevyQuery(route.params.levyId);
  const { isPending, confirmCancellation } = useLevyCancellation();

  const cancelButton = query.data && (
    <IconButton
      hasOutline
      icon={Trash}
      label={t('levies.cancel')}
      isDisabled={isPending}
      onPress={() => confirmCancellation(query.data)}
    />
  );

  return (
    <Screen
      header={<ScreenHeader title={query.data?.name ?? t('levies.levy')} action={cancelButton} />}
    >
      <QueryBoundary query={query} skeleton={{ hasSummary: true, rowCount: 5 }}>
        {levy => (
          <CardList
            canRefresh
            items={levy.flats}
            getKey={flat => flat.dueId}
            renderRow={flat => <LevyFlatRow flat={flat} />}
            header={<LevySummary levy={levy} />}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
