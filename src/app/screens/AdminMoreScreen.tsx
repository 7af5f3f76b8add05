import type { ReactElement } from 'react';
import { useBuilding } from '../../shared/application/buildingContext';
import { listFlatRoutes } from './menuRoutes';
import { MoreMenu } from './MoreMenu';

export function AdminMoreScreen(): ReactElement {
  const flatRoutes = listFlatRoutes(useBuilding());

  return (
    <MoreMenu
      sections={[
        {
          name: 'money',
          routes: [
            'Claims',
            'PaymentHistory',
            'Overdue',
            'WaterBilling',
            'Levies',
            'OtherIncome',
            'BankStatement',
            'Reports',
            'AuditLog',
          ],
        },
        {
          name: 'building',
          routes: [
            'Announcements',
            'Contracts',
            'Vendors',
            'CaretakerActivity',
            'Flats',
            'Members',
            'Settings',
            'Handovers',
          ],
        },
        { name: 'me', routes: [...flatRoutes, 'MySplits', 'Contacts'] },
      ]}
    />
  );
}
