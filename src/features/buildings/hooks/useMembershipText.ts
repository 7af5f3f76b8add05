import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../../shared/domain/text';
import type { Building } from '../../../shared/infrastructure/api/generated';

/** Describes a user's roles in a building, such as `Admin · Owner of A-101`. */
export function useMembershipText(): (building: Building) => string {
  const { t } = useTranslation('buildings');

  return ({ role, flats }) => {
    const isImpliedByFlats = role === 'resident' && flats.length > 0;
    const flatRoles = flats.map(flat => t(`flatRoles.${flat.role}`, { flatLabel: flat.label }));
    return joinDetails(!isImpliedByFlats && t(`roles.${role}`), ...flatRoles);
  };
}
