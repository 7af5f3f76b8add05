import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../../shared/infrastructure/api/generated/constants.gen';
import type { ParsedList } from '../domain/parseFlatList';

export function useListErrorMessage(): (list: ParsedList) => string | undefined {
  const { t } = useTranslation('flats');
  const limits = { limit: LIMITS.maxFlatsPerBuilding, maxLength: LIMITS.maxNameLength };

  return ({ error }) => error && t(`listErrors.${error.code}`, { entry: error.entry, ...limits });
}
