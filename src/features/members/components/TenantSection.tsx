import type { ReactElement } from 'react';
import type { TenantList } from '../../../shared/infrastructure/api/generated';
import { RowGroup } from '../../../shared/ui/components/Card';
import { Section } from '../../../shared/ui/components/Section';
import { buildInvitees, type FlatReference } from '../domain/invitee';
import { InviteCard } from './InviteCard';
import { ResidentRow } from './ResidentRow';

interface TenantSectionProps {
  flat: FlatReference;
  tenantList: TenantList;
}

export function TenantSection({ flat, tenantList }: TenantSectionProps): ReactElement | null {
  const tenants = tenantList.items.filter(({ flatId }) => flatId === flat.id);
  const invites = tenantList.invites.filter(({ flatId }) => flatId === flat.id);
  if (tenants.length === 0 && invites.length === 0) {
    return null;
  }

  return (
    <Section title={flat.label}>
      {tenants.length > 0 && (
        <RowGroup>
          {tenants.map(tenant => (
            <ResidentRow key={tenant.userId} resident={tenant} flatLabel={flat.label} />
          ))}
        </RowGroup>
      )}
      {buildInvitees({ role: 'tenant', flat }, invites).map(invitee => (
        <InviteCard key={invitee.phone} invitee={invitee} />
      ))}
    </Section>
  );
}
