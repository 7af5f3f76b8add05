import { useEffect } from 'react';
import { useDependencies } from '../../../shared/application/AppDependencies';

const PROMPTED_KEY = 'notificationPermissionRequested';

/** Asks for the notification permission once per installation. Mount it inside a building. */
export function usePermissionPrompt(): void {
  const { storage, notifier } = useDependencies();

  useEffect(() => {
    async function requestPermissionOnce(): Promise<void> {
      if (!(await storage.getItem(PROMPTED_KEY))) {
        await notifier.requestPermission();
        await storage.setItem(PROMPTED_KEY, 'true');
      }
    }
    requestPermissionOnce();
  }, [storage, notifier]);
}
