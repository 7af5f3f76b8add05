import type { ReactElement } from 'react';
import { useBuilding } from '../../shared/application/buildingContext';
import { listOwnerRoutes } from './menuRoutes';
import { MoreMenu } from './MoreMenu';

export function ResidentMoreScreen(): ReactElement {
  const ownerRoutes = listOwnerRoutes(useBuilding());
  return (
    <MoreMenu
      sections={[
        { name: 'building', routes: ['Contacts', 'Vendors', 'BuildingExpenses', ...ownerRoutes] },
      ]}
    />
  );
}
