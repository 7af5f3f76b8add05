import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useBuilding } from '../../../shared/application/buildingContext';
import { formatPhone } from '../../../shared/domain/phone';
import { useApi } from '../../../shared/infrastructure/api/apiContext';
import type { Vendor } from '../../../shared/infrastructure/api/generated';
import { RowGroup } from '../../../shared/ui/components/Card';
import { DeleteRecordButton } from '../../../shared/ui/components/DeleteRecordButton';
import { DetailRow } from '../../../shared/ui/components/DetailRow';
import { Notice } from '../../../shared/ui/components/Notice';
import { RecordScreen } from '../../../shared/ui/layout/RecordScreen';
import { RecordHistory } from '../../audit';
import { VendorExpensesSection } from '../components/VendorExpensesSection';
import { VendorRow } from '../components/VendorRow';
import { useVendorQuery } from '../hooks/queries';

function RemoveVendorButton({ vendor: { id, name } }: { vendor: Vendor }): ReactElement {
  const { t } = useTranslation('vendors');
  const api = useApi();
  const query = { buildingId: useBuilding().id };

  return (
    <DeleteRecordButton
      label={t('remove.action')}
      confirmation={{ title: t('remove.title', { name }), message: t('remove.message') }}
      successMessage={t('remove.done', { name })}
      event="vendorsChanged"
      sendRequest={() => api.archiveVendor({ query, path: { id } })}
    />
  );
}

export function VendorScreen({ route }: StaticScreenProps<{ vendorId: string }>): ReactElement {
  const { t } = useTranslation('vendors');
  const navigation = useNavigation();
  const query = useVendorQuery(route.params.vendorId);
  const isAdmin = useBuilding().role === 'admin';
  const canEdit = isAdmin && !query.data?.archived;

  return (
    <RecordScreen
      title={t('vendor')}
      query={query}
      editLabel={t('edit')}
      canEdit={canEdit}
      onEdit={vendor => navigation.navigate('VendorForm', { vendor })}
    >
      {vendor => (
        <>
          {vendor.archived && <Notice icon={Archive} message={t('archived')} />}
          <RowGroup>
            <VendorRow vendor={vendor} />
            {vendor.phone ? (
              <View className="px-4 py-3">
                <DetailRow label={t('phone')} value={formatPhone(vendor.phone)} />
              </View>
            ) : null}
          </RowGroup>
          <VendorExpensesSection vendorId={vendor.id} />
          {isAdmin && <RecordHistory entityId={vendor.id} />}
          {canEdit && <RemoveVendorButton vendor={vendor} />}
        </>
      )}
    </RecordScreen>
  );
}
