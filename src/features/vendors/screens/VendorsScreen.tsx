import { useNavigation } from '@react-navigation/native';
import HardHat from 'lucide-react-native/icons/hard-hat';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useBuilding } from '../../../shared/application/buildingContext';
import { matchesSearch } from '../../../shared/domain/search';
import type { Vendor } from '../../../shared/infrastructure/api/generated';
import { Button } from '../../../shared/ui/components/Button';
import { SearchInput } from '../../../shared/ui/components/SearchInput';
import { CardList } from '../../../shared/ui/layout/CardList';
import { Screen } from '../../../shared/ui/layout/Screen';
import { ScreenHeader } from '../../../shared/ui/layout/ScreenHeader';
import { EmptyState } from '../../../shared/ui/states/EmptyState';
import { NoResultsState } from '../../../shared/ui/states/NoResultsState';
import { QueryBoundary } from '../../../shared/ui/states/QueryBoundary';
import { VendorRow } from '../components/VendorRow';
import { useVendorsQuery } from '../hooks/queries';

function VendorList({ vendors }: { vendors: Vendor[] }): ReactElement {
  const { t } = useTranslation('vendors');
  const navigation = useNavigation();
  const [searchText, setSearchText] = useState('');

  return (
    <>
      <View className="px-5 pb-3">
        <SearchInput
          placeholder={t('searchPlaceholder')}
          value={searchText}
          onChange={setSearchText}
        />
      </View>
      <CardList
        canRefresh
        items={vendors.filter(({ name, trade }) => matchesSearch(searchText, [name, trade]))}
        getKey={vendor => vendor.id}
        renderRow={vendor => (
          <VendorRow
            vendor={vendor}
            onPress={() => navigation.navigate('Vendor', { vendorId: vendor.id })}
          />
        )}
        emptyState={<NoResultsState onClearFilters={() => setSearchText('')} />}
      />
    </>
  );
}

export function VendorsScreen(): ReactElement {
  const { t } = useTranslation('vendors');
  const navigation = useNavigation();
  const isAdmin = useBuilding().role === 'admin';
  const query = useVendorsQuery();

  return (
    <Screen
      header={<ScreenHeader title={t('title')} />}
      footer={
        isAdmin && (
          <Button
            icon={Plus}
            label={t('add')}
            onPress={() => navigation.navigate('VendorForm', {})}
          />
        )
      }
    >
      <QueryBoundary query={query}>
        {vendors =>
          vendors.length > 0 ? (
            <VendorList vendors={vendors} />
          ) : (
            <EmptyState
              icon={HardHat}
              title={t('empty.title')}
              message={isAdmin ? t('empty.adminMessage') : t('empty.residentMessage')}
            />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
