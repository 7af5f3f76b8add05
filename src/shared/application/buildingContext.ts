import type { Building } from '../infrastructure/api/generated';
import { createRequiredContext } from './createRequiredContext';

/** The building that is open. Available on every screen of a role's navigator. */
export const [BuildingProvider, useBuilding] = createRequiredContext<Building>('BuildingProvider');
