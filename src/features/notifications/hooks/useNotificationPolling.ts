import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useDependencies } from '../../../shared/application/AppDependencies';
import { useApi } from '../../../shared/infrastructure/api/apiContext';
import { useIsForeground } from '../../../shared/ui/hooks/useIsForeground';
import { useIsOnline } from '../../../shared/ui/hooks/useIsOnline';
import { NotificationReceiver } from '../application/NotificationReceiver';

const POLL_TIMEOUT_SECONDS = 25;
const POLL_DELAY_MS = 100;
const RETRY_DELAY_MS = 5_000;

/** Long-polls while the app is in the foreground. A notification refreshes the open screens. */
export function useNotificationPolling(userId: string): void {
  const { i18n } = useTranslation();
  const { storage, notifier } = useDependencies();
  const api = useApi();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();

  const pollOnce = useEffectEvent(async (signal: AbortSignal) => {
    const receiver = new NotificationReceiver({ api, i18n, storage, notifier, userId });
    if (await receiver.receiveNotifications(POLL_TIMEOUT_SECONDS, signal)) {
      queryClient.invalidateQueries();
    } else {
      // The server ends a poll without a notification when the user's memberships change.
      queryClient.invalidateQueries({ queryKey: ['buildings'] });
    }
  });

  useEffect(() => {
    if (!isOnline || !isForeground) {
      return undefined;
    }

    const controller = new AbortController();
    let timeoutId: ReturnType<typeof setTimeout>;

    async function pollRepeatedly(): Promise<void> {
      const delayMs = await pollOnce(controller.signal).then(
        () => POLL_DELAY_MS,
        () => RETRY_DELAY_MS,
      );
      if (!controller.signal.aborted) {
        timeoutId = setTimeout(pollRepeatedly, delayMs);
      }
    }

    pollRepeatedly();
    return () => {
      controller.abort();
      clearTimeout(timeoutId);
    };
  }, [isOnline, isForeground]);
}
