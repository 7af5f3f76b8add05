import Eye from 'lucide-react-native/icons/eye';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBuilding } from '../../../shared/application/buildingContext';
import { Notice } from '../../../shared/ui/components/Notice';
import { Screen } from '../../../shared/ui/layout/Screen';
import { ScreenHeader } from '../../../shared/ui/layout/ScreenHeader';
import { ScrollContent } from '../../../shared/ui/layout/ScrollContent';
import { EmptyState } from '../../../shared/ui/states/EmptyState';
import { QueryBoundary } from '../../../shared/ui/states/QueryBoundary';
import { InviteTenantButton } from '../components/InviteTenantButton';
import { TenantSection } from '../components/TenantSection';
import { useTenantsQuery } from '../hooks/queries';

export function MyTenantScreen(): ReactElement {
  const { t } = useTranslation('members');
  const ownedFlats = useBuilding().flats.filter(({ role }) => role === 'owner');

  return (
    <Screen
      header={<ScreenHeader title={t('tenants.title')} />}
      footer={<InviteTenantButton flats={ownedFlats} />}
    >
      <QueryBoundary query={useTenantsQuery()} skeleton={{ rowCount: 1 }}>
        {tenantList => (
          <ScrollContent canRefresh>
            {ownedFlats.map(flat => (
              <TenantSection key={flat.id} flat={flat} tenantList={tenantList} />
            ))}
            {tenantList.items.length + tenantList.invites.length === 0 ? (
              <EmptyState
                icon={KeyRound}
                title={t('tenants.emptyTitle')}
                message={t('tenants.emptyMessage')}
              />
            ) : (
              <Notice icon={Eye} message={t('invite.access.tenant')} />
            )}
          </ScrollContent>
        )}
      </QueryBoundary>
    </Screen>
  );
}
