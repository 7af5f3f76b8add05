import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { sumAmounts } from '../../../shared/domain/money';
import { Button } from '../../../shared/ui/components/Button';
import { MonthSelector } from '../../../shared/ui/components/MonthSelector';
import { SelectionBar } from '../../../shared/ui/components/SelectionBar';
import { useCurrentMonth } from '../../../shared/ui/hooks/useToday';
import { Screen } from '../../../shared/ui/layout/Screen';
import { ScreenHeader } from '../../../shared/ui/layout/ScreenHeader';
import { ScrollContent } from '../../../shared/ui/layout/ScrollContent';
import { EmptyState } from '../../../shared/ui/states/EmptyState';
import { QueryBoundary } from '../../../shared/ui/states/QueryBoundary';
import { useLastUpdatedText } from '../../../shared/ui/states/useLastUpdatedText';
import { NoFlatsState } from '../../flats';
import { CollectionList } from '../components/CollectionList';
import {
  useCollectionsScreen,
  type CollectionsParams,
  type CollectionsViewModel,
} from '../hooks/useCollectionsScreen';

function QuickCollectBar({ month, selectedFlats, selection }: CollectionsViewModel): ReactElement {
  const { t } = useTranslation('collections');
  const navigation = useNavigation();

  return (
    <SelectionBar
      summary={t('selected', { count: selectedFlats.length })}
      totalAmount={sumAmounts(selectedFlats, flat => flat.remainingAmount)}
      onClear={selection.clearSelection}
    >
      <Button
        label={t('quickCollect.title')}
        onPress={() => navigation.navigate('QuickCollect', { month, flats: selectedFlats })}
      />
    </SelectionBar>
  );
}

function NoDuesState({ month, changeMonth }: CollectionsViewModel): ReactElement {
  const { t } = useTranslation('collections');
  const currentMonth = useCurrentMonth();
  if (month === currentMonth) {
    return <NoFlatsState />;
  }

  return (
    <EmptyState
      icon={CalendarOff}
      title={t('noDues.title')}
      message={t('noDues.message')}
      action={{
        label: t('noDues.action'),
        variant: 'secondary',
        onPress: () => changeMonth(currentMonth),
      }}
    />
  );
}

export function CollectionsScreen({ route }: StaticScreenProps<CollectionsParams>): ReactElement {
  const { t } = useTranslation(['collections', 'payments']);
  const viewModel = useCollectionsScreen(route.params);
  const lastUpdated = useLastUpdatedText(viewModel.query);

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('title')}
          subtitle={lastUpdated}
          action={<MonthSelector value={viewModel.month} onChange={viewModel.changeMonth} />}
        />
      }
      footer={viewModel.selectedFlats.length > 0 && <QuickCollectBar {...viewModel} />}
    >
      <QueryBoundary
        query={viewModel.query}
        skeleton={{ rowCount: 8 }}
        offlineMessage={t('payments:offline')}
      >
        {flats =>
          flats.length > 0 ? (
            <CollectionList {...viewModel} />
          ) : (
            <ScrollContent canRefresh>
              <NoDuesState {...viewModel} />
            </ScrollContent>
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
