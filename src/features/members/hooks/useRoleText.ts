import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../../shared/domain/text';
import type { BuildingMember } from '../../../shared/infrastructure/api/generated';

/** `Admin · A-101`, `Tenant · B-302`, or `Former admin` for a resident without a flat. */
export function useRoleText(): (member: BuildingMember) => string {
  const { t } = useTranslation('members');

  return ({ role, flats }) => {
    const roleName = role === 'resident' ? (flats[0]?.role ?? 'formerAdmin') : role;
    return joinDetails(t(`roles.${roleName}`), flats.map(flat => flat.label).join(', '));
  };
}
