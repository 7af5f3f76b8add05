import type { ReactElement } from 'react';
import { useBuilding } from '../../shared/application/buildingContext';
import { listOwnerRoutes, type MenuRoute } from './menuRoutes';
import { MoreMenu } from './MoreMenu';

export function AdminMoreScreen(): ReactElement {
  const building = useBuilding();
  const flatRoutes: MenuRoute[] = building.flats.length > 0 ? ['MyFlat'] : [];

  return (
    <MoreMenu
      sections={[
        {
          name: 'money',
          routes: ['Claims', 'PaymentHistory', 'Overdue', 'Levies', 'OtherIncome', 'AuditLog'],
        },
        {
          name: 'building',
          routes: ['Announcements', 'Contracts', 'Vendors', 'Flats', 'Members', 'Settings'],
        },
        {
          name: 'me',
          routes: [...flatRoutes, ...listOwnerRoutes(building), 'MySplits', 'Contacts'],
        },
      ]}
    />
  );
}
