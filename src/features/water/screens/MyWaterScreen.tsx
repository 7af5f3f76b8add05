import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import Droplets from 'lucide-react-native/icons/droplets';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBuilding } from '../../../shared/application/buildingContext';
import { FilterChips } from '../../../shared/ui/components/FilterChips';
import { Text } from '../../../shared/ui/components/Text';
import { Screen } from '../../../shared/ui/layout/Screen';
import { ScreenHeader } from '../../../shared/ui/layout/ScreenHeader';
import { ScrollContent } from '../../../shared/ui/layout/ScrollContent';
import { EmptyState } from '../../../shared/ui/states/EmptyState';
import { LoadMoreButton } from '../../../shared/ui/states/LoadMoreButton';
import { QueryBoundary } from '../../../shared/ui/states/QueryBoundary';
import { FlatShareCard } from '../components/FlatShareCard';
import { useFlatWaterSharesQuery } from '../hooks/queries';

function NoSharesState(): ReactElement {
  const { t } = useTranslation('water');
  return (
    <EmptyState icon={Droplets} title={t('bills.emptyTitle')} message={t('mine.emptyMessage')} />
  );
}

function FlatShares({ flatId }: { flatId: string }): ReactElement {
  const { t } = useTranslation('water');
  const navigation = useNavigation();
  const query = useFlatWaterSharesQuery(flatId);

  return (
    <QueryBoundary query={query} skeleton={{ hasSummary: true, rowCount: 3 }}>
      {shares => (
        <ScrollContent canRefresh>
          {shares.map(share => (
            <FlatShareCard
              key={share.bill.id}
              share={share}
              onPay={() => navigation.navigate('Pay', { flatId })}
            />
          ))}
          <LoadMoreButton query={query} />
          {shares.length > 0 ? (
            <Text size="detail" color="muted-foreground">
              {t('mine.rounding')}
            </Text>
          ) : (
            <NoSharesState />
          )}
        </ScrollContent>
      )}
    </QueryBoundary>
  );
}

export function MyWaterScreen({
  route,
}: StaticScreenProps<{ flatId: string } | undefined>): ReactElement {
  const { t } = useTranslation('water');
  const { flats } = useBuilding();
  const [selectedFlatId, setSelectedFlatId] = useState(route.params?.flatId);
  const flat = flats.find(({ id }) => id === selectedFlatId) ?? flats[0];

  return (
    <Screen header={<ScreenHeader title={t('mine.title')} subtitle={flat?.label} />}>
      {flats.length > 1 && (
        <FilterChips
          label={t('mine.flat')}
          options={flats.map(({ id, label }) => ({ value: id, label }))}
          value={flat?.id}
          onChange={setSelectedFlatId}
        />
      )}
      {flat ? (
        <FlatShares flatId={flat.id} />
      ) : (
        <ScrollContent>
          <NoSharesState />
        </ScrollContent>
      )}
    </Screen>
  );
}
