import { useNavigation } from '@react-navigation/native';
import HardHat from 'lucide-react-native/icons/hard-hat';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBuilding } from '../../../shared/application/buildingContext';
import { Button } from '../../../shared/ui/components/Button';
import { Screen } from '../../../shared/ui/layout/Screen';
import { ScreenHeader } from '../../../shared/ui/layout/ScreenHeader';
import { SearchableList } from '../../../shared/ui/layout/SearchableList';
import { EmptyState } from '../../../shared/ui/states/EmptyState';
import { QueryBoundary } from '../../../shared/ui/states/QueryBoundary';
import { VendorRow } from '../components/VendorRow';
import { useVendorsQuery } from '../hooks/queries';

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
        {vendors => (
          <SearchableList
            canRefresh
            items={vendors}
            getKey={vendor => vendor.id}
            searchPlaceholder={t('searchPlaceholder')}
            getSearchValues={({ name, trade }) => [name, trade]}
            renderRow={vendor => (
              <VendorRow
                vendor={vendor}
                onPress={() => navigation.navigate('Vendor', { vendorId: vendor.id })}
              />
            )}
            emptyState={
              <EmptyState
                icon={HardHat}
                title={t('empty.title')}
                message={isAdmin ? t('empty.adminMessage') : t('empty.residentMessage')}
              />
            }
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
