import { useTranslation } from 'react-i18next';
import { useBuilding } from '../../../shared/application/buildingContext';
import { useApi } from '../../../shared/infrastructure/api/apiContext';
import { useApiMutation } from '../../../shared/infrastructure/query/useApiMutation';
import type { FormSubmission } from '../../../shared/ui/forms/FormModel';
import { useConfirmation } from '../../../shared/ui/overlays/ConfirmationProvider';
import { useFileSharing } from '../../files';
import { buildAuditDownload } from '../domain/buildAuditDownload';
import type { Successor } from '../domain/successors';

/** The server renders the audit report before it responds. */
const HANDOVER_TIMEOUT_MS = 120_000;

export function useHandoverForm({ userId, name }: Successor, booksVersion: number): FormSubmission {
  const { t } = useTranslation(['handover', 'common']);
  const api = useApi();
  const buildingId = useBuilding().id;
  const requestConfirmation = useConfirmation();
  const { shareDownload } = useFileSharing();

  const mutation = useApiMutation({
    sendRequest: (toUserId: string, headers) =>
      api.createHandover({
        query: { buildingId },
        body: { toUserId, booksVersion },
        headers,
        timeout: HANDOVER_TIMEOUT_MS,
      }),
    event: 'handoverCompleted',
    // The role change replaces every screen. This sheet is mounted above the navigator and stays.
    onSuccess: handover =>
      requestConfirmation({
        title: t('done.title', { name }),
        message: t('done.message'),
        confirmLabel: t('shareReport'),
        cancelLabel: t('common:done'),
        onConfirm: () => shareDownload(buildAuditDownload(buildingId, handover)),
      }),
  });

  function submitForm(): void {
    requestConfirmation({
      title: t('confirm.title', { name }),
      message: t('confirm.message'),
      confirmLabel: t('confirm.action'),
      isDestructive: true,
      onConfirm: () => mutation.submitInput(userId),
    });
  }

  return { isDirty: false, mutation, submitForm };
}
