import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/ui/components/Button';
import { FilterChips } from '../../../shared/ui/components/FilterChips';
import { PagedCardList } from '../../../shared/ui/layout/PagedCardList';
import { Screen } from '../../../shared/ui/layout/Screen';
import { ScreenHeader } from '../../../shared/ui/layout/ScreenHeader';
import { EmptyState } from '../../../shared/ui/states/EmptyState';
import { SplitRow } from '../components/SplitRow';
import { SplitTotalsBanner } from '../components/SplitTotalsBanner';
import { useSplitsQuery, useSplitTotalsQuery, type SplitFilter } from '../hooks/queries';

const FILTERS: SplitFilter[] = ['all', 'pending'];
const EMPTY_ICONS = { all: Users, pending: CircleCheck };

export function SplitsScreen(): ReactElement {
  const { t } = useTranslation(['splits', 'navigation']);
  const navigation = useNavigation();
  const [filter, setFilter] = useState<SplitFilter>('all');
  const query = useSplitsQuery(filter);
  const totals = useSplitTotalsQuery().data;

  return (
    <Screen
      header={<ScreenHeader title={t('navigation:tabs.Splits')} subtitle={t('subtitle')} />}
      footer={
        <Button icon={Plus} label={t('create')} onPress={() => navigation.navigate('SplitForm')} />
      }
    >
      <FilterChips
        label={t('filters.label')}
        options={FILTERS.map(value => ({ value, label: t(`filters.${value}`) }))}
        value={filter}
        onChange={setFilter}
      />
      <PagedCardList
        query={query}
        getKey={split => split.id}
        header={totals && query.data?.length ? <SplitTotalsBanner totals={totals} /> : null}
        renderRow={split => <SplitRow split={split} />}
        emptyState={
          <EmptyState
            icon={EMPTY_ICONS[filter]}
            title={t(`empty.${filter}.title`)}
            message={t(`empty.${filter}.message`)}
          />
        }
      />
    </Screen>
  );
}
