import { NotificationReceiver } from '../../features/notifications';
import type { AppDependencies } from '../../shared/application/AppDependencies';
import { getServices } from './getServices';

/** Displays new notifications without mounting the app. */
export async function checkInboxInBackground(dependencies: AppDependencies): Promise<void> {
  const { api, i18n, sessionStore } = await getServices(dependencies);
  const userId = sessionStore.getSession()?.userId;
  if (userId) {
    await new NotificationReceiver({ ...dependencies, api, i18n, userId }).receiveNotifications(0);
  }
}
