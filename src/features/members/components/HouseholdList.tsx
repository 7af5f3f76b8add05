import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterChips } from '../../../shared/ui/components/FilterChips';
import { CardList } from '../../../shared/ui/layout/CardList';
import { EmptyState } from '../../../shared/ui/states/EmptyState';
import { NoResultsState } from '../../../shared/ui/states/NoResultsState';
import { QueryBoundary } from '../../../shared/ui/states/QueryBoundary';
import { FlatSearchBar, NoFlatsState } from '../../flats';
import { JOIN_FILTERS, useHouseholdList } from '../hooks/useHouseholdList';
import { HouseholdRow } from './HouseholdRow';

export function HouseholdList(): ReactElement {
  const { t } = useTranslation('members');
  const { query, search, filter, householdsByFilter, setFilter, clearFilters } = useHouseholdList();
  const filterOptions = JOIN_FILTERS.map(value => ({
    value,
    label: `${t(`filters.${value}`)} ${householdsByFilter[value].length}`,
  }));
  const emptyState =
    householdsByFilter.joined.length === query.data?.length ? (
      <EmptyState
        icon={CircleCheck}
        title={t('allJoined.title')}
        message={t('allJoined.message')}
      />
    ) : (
      <NoResultsState onClearFilters={clearFilters} />
    );

  return (
    <QueryBoundary query={query}>
      {households =>
        households.length === 0 ? (
          <NoFlatsState />
        ) : (
          <>
            <FlatSearchBar search={search} />
            <FilterChips
              label={t('sections.flats')}
              options={filterOptions}
              value={filter}
              onChange={setFilter}
            />
            <CardList
              canRefresh
              items={householdsByFilter[filter]}
              getKey={household => household.id}
              renderRow={household => <HouseholdRow household={household} />}
              emptyState={emptyState}
            />
          </>
        )
      }
    </QueryBoundary>
  );
}
