import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../../shared/domain/text';
import type { MaintenanceRequest } from '../../../shared/infrastructure/api/generated';

/** `B-302 · Divya Menon`, or `Caretaker · Ramesh`. */
export function useSourceText({ source, flatLabel, authorName }: MaintenanceRequest): string {
  const { t } = useTranslation('requests');
  return joinDetails(source === 'caretaker' && t('caretaker'), flatLabel, authorName);
}
