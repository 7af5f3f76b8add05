import { useTranslation } from 'react-i18next';
import type { AuditEntry } from '../../../shared/infrastructure/api/generated';

export function useActorName({ byUser, byUserName }: AuditEntry): string {
  const { t } = useTranslation('audit');
  return byUserName ?? t(byUser ? 'unnamedUser' : 'system');
}
