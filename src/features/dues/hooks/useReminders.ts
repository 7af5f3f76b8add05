import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useBuilding } from '../../../shared/application/buildingContext';
import { formatAmount } from '../../../shared/domain/money';
import { useErrorMessage } from '../../../shared/i18n/useErrorMessage';
import { useApi } from '../../../shared/infrastructure/api/apiContext';
import type { ReminderResult } from '../../../shared/infrastructure/api/generated';
import { useApiMutation } from '../../../shared/infrastructure/query/useApiMutation';
import { useErrorToast } from '../../../shared/ui/hooks/useErrorToast';
import { useShareText } from '../../../shared/ui/hooks/useShareText';
import { useToast } from '../../../shared/ui/overlays/ToastProvider';
import { useSettingsQuery } from '../../settings';

export interface Reminders {
  isSending: boolean;
  /** The flats that were reminded since the screen opened. */
  remindedFlatIds: string[];
  sendReminders: (flatIds: string[]) => void;
  shareFlatReminder: (flat: { flatLabel: string; unpaidAmount: number }) => void;
  /** Names no flat, so that it suits a group chat. */
  shareGeneralReminder: () => void;
}

export function useReminders(): Reminders {
  const { t } = useTranslation('dues');
  const api = useApi();
  const { id: buildingId, name: buildingName } = useBuilding();
  const upiId = useSettingsQuery().data?.upiId;
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const shareText = useShareText();
  const [remindedFlatIds, setRemindedFlatIds] = useState<string[]>([]);

  function showResults({ results }: { results: ReminderResult[] }): void {
    const newIds = results
      .filter(result => result.status === 'reminded')
      .map(result => result.flatId);
    const errorCode = results.length === 1 && results[0]?.errorCode;
    setRemindedFlatIds(previousIds => [...previousIds, ...newIds]);

    if (errorCode) {
      showToast(getErrorMessage({ code: errorCode }), 'error');
    } else if (newIds.length === 0) {
      showToast(t('reminders.noneSent'), 'error');
    } else {
      showToast(t('reminders.sent', { remindedCount: newIds.length, count: results.length }));
    }
  }

  const mutation = useApiMutation({
    sendRequest: (flatIds: string[], headers) =>
      api.sendReminders({ query: { buildingId }, headers, body: { flatIds } }),
    onSuccess: showResults,
    onError: useErrorToast(),
  });

  function shareReminder(message: string): void {
    const lines = [message, upiId && t('reminders.upiLine', { upiId }), t('reminders.closingLine')];
    shareText(lines.filter(Boolean).join('\n'));
  }

  return {
    isSending: mutation.isPending,
    remindedFlatIds,
    sendReminders: mutation.submitInput,
    shareFlatReminder: ({ flatLabel, unpaidAmount }) =>
      shareReminder(
        t('reminders.flatText', { buildingName, flatLabel, amount: formatAmount(unpaidAmount) }),
      ),
    shareGeneralReminder: () => shareReminder(t('reminders.generalText', { buildingName })),
  };
}
