import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useBuilding } from '../../../shared/application/buildingContext';
import { getFirstDate } from '../../../shared/domain/calendar';
import { sumAmounts } from '../../../shared/domain/money';
import { useFormatters } from '../../../shared/i18n/useFormatters';
import type { FlatOpeningBalance } from '../../../shared/infrastructure/api/generated';
import { Card } from '../../../shared/ui/components/Card';
import { AmountRow } from '../../../shared/ui/components/DetailRow';
import { ListRow } from '../../../shared/ui/components/ListRow';
import { StatusChip } from '../../../shared/ui/components/StatusChip';
import { CardList } from '../../../shared/ui/layout/CardList';
import { Screen } from '../../../shared/ui/layout/Screen';
import { ScreenHeader } from '../../../shared/ui/layout/ScreenHeader';
import { ScrollContent } from '../../../shared/ui/layout/ScrollContent';
import { NoResultsState } from '../../../shared/ui/states/NoResultsState';
import { QueryBoundary } from '../../../shared/ui/states/QueryBoundary';
import { FlatSearchBar, NoFlatsState, useFlatSearch } from '../../flats';
import { RowAmount } from '../../payments';
import { useOpeningBalancesQuery } from '../hooks/queries';

function OpeningBalanceRow({ flat }: { flat: FlatOpeningBalance }): ReactElement {
  const { t } = useTranslation('dues');
  const navigation = useNavigation();
  const chip =
    flat.amount > 0 ? (
      <StatusChip tone="destructive" icon={Clock} label={t('opening.arrears')} />
    ) : (
      <StatusChip tone="success" icon={Check} label={t('opening.advance')} />
    );

  return (
    <ListRow
      title={flat.flatLabel}
      subtitle={flat.ownerName}
      trailing={flat.amount !== 0 && <RowAmount amount={Math.abs(flat.amount)}>{chip}</RowAmount>}
      onPress={() => navigation.navigate('EditOpeningBalance', { flat })}
    />
  );
}

function OpeningTotals({ flats }: { flats: FlatOpeningBalance[] }): ReactElement {
  const { t } = useTranslation('dues');

  return (
    <View className="pb-3 pt-1">
      <Card>
        <AmountRow
          label={t('opening.totalArrears')}
          amount={sumAmounts(flats, flat => Math.max(flat.amount, 0))}
        />
        <AmountRow
          label={t('opening.totalAdvance')}
          amount={sumAmounts(flats, flat => Math.max(-flat.amount, 0))}
        />
      </Card>
    </View>
  );
}

export function OpeningBalancesScreen(): ReactElement {
  const { t } = useTranslation('dues');
  const { formatDate } = useFormatters();
  const date = formatDate(getFirstDate(useBuilding().startMonth));
  const query = useOpeningBalancesQuery();
  const search = useFlatSearch(query.data);
  const visibleFlats = query.data?.filter(flat => search.matchesFlat(flat, flat.flatLabel)) ?? [];

  return (
    <Screen
      header={<ScreenHeader title={t('opening.title')} subtitle={t('opening.asOf', { date })} />}
    >
      <QueryBoundary query={query} skeleton={{ rowCount: 8 }}>
        {flats =>
          flats.length === 0 ? (
            <ScrollContent canRefresh>
              <NoFlatsState />
            </ScrollContent>
          ) : (
            <>
              <FlatSearchBar search={search} />
              <CardList
                canRefresh
                items={visibleFlats}
                getKey={flat => flat.flatId}
                renderRow={flat => <OpeningBalanceRow flat={flat} />}
                header={visibleFlats.length > 0 ? <OpeningTotals flats={visibleFlats} /> : null}
                emptyState={<NoResultsState onClearFilters={search.clearSearch} />}
              />
            </>
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
