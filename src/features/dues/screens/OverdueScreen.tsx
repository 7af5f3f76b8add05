import BellRing from 'lucide-react-native/icons/bell-ring';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { sumAmounts } from '../../../shared/domain/money';
import { AmountBanner } from '../../../shared/ui/components/AmountBanner';
import { Button } from '../../../shared/ui/components/Button';
import { FilterChips } from '../../../shared/ui/components/FilterChips';
import { PillButton } from '../../../shared/ui/components/PillButton';
import { useIsOnline } from '../../../shared/ui/hooks/useIsOnline';
import { CardList } from '../../../shared/ui/layout/CardList';
import { Screen } from '../../../shared/ui/layout/Screen';
import { ScreenHeader } from '../../../shared/ui/layout/ScreenHeader';
import { EmptyState } from '../../../shared/ui/states/EmptyState';
import { QueryBoundary } from '../../../shared/ui/states/QueryBoundary';
import { OverdueRow } from '../components/OverdueRow';
import { useOverdueScreen, type OverdueViewModel } from '../hooks/useOverdueScreen';

function OverdueList({ visibleFlats, ageFilter, reminders }: OverdueViewModel): ReactElement {
  const { t } = useTranslation('dues');

  return (
    <>
      <FilterChips {...ageFilter} />
      <CardList
        canRefresh
        items={visibleFlats}
        getKey={flat => flat.flatId}
        renderRow={flat => <OverdueRow flat={flat} reminders={reminders} />}
        header={
          visibleFlats.length > 0 ? (
            <View className="pb-3">
              <AmountBanner
                label={t('overdue.total', { count: visibleFlats.length })}
                amount={sumAmounts(visibleFlats, flat => flat.overdueAmount)}
              />
            </View>
          ) : null
        }
        emptyState={
          <EmptyState
            icon={CircleCheck}
            title={t('overdue.emptyTitle')}
            message={t('overdue.emptyMessage')}
          />
        }
      />
    </>
  );
}

export function OverdueScreen(): ReactElement {
  const { t } = useTranslation(['dues', 'navigation']);
  const isOnline = useIsOnline();
  const viewModel = useOverdueScreen();
  const { query, reminders, confirmReminders } = viewModel;
  const hasOverdueFlats = viewModel.visibleFlats.length > 0;

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('navigation:menu.Overdue')}
          action={
            hasOverdueFlats && (
              <PillButton
                icon={Share2}
                label={t('reminders.shareWithGroup')}
                onPress={reminders.shareGeneralReminder}
              />
            )
          }
        />
      }
      footer={
        hasOverdueFlats && (
          <Button
            icon={BellRing}
            label={t('reminders.send')}
            isDisabled={!isOnline}
            isLoading={reminders.isSending}
            onPress={confirmReminders}
          />
        )
      }
    >
      <QueryBoundary
        query={query}
        skeleton={{ hasSummary: true, rowCount: 6 }}
        offlineMessage={t('reminders.offline')}
      >
        {() => <OverdueList {...viewModel} />}
      </QueryBoundary>
    </Screen>
  );
}
