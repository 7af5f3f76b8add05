import type { ReactElement } from 'react';
import { useBuilding } from '../../shared/application/buildingContext';
import { listFlatRoutes } from './menuRoutes';
import { MoreMenu } from './MoreMenu';

export function ResidentMoreScreen(): ReactElement {
  // A resident's Home already shows their flat.
  const flatRoutes = listFlatRoutes(useBuilding()).filter(route => route !== 'MyFlat');

  return (
    <MoreMenu
      sections={[
        { name: 'me', routes: flatRoutes },
        { name: 'building', routes: ['Contacts', 'Vendors', 'BuildingExpenses', 'Handovers'] },
      ]}
    />
  );
}
