import type { i18n as I18n } from 'i18next';
import { v4 as generateUuid } from 'uuid';
import type { AppDependencies } from '../../../shared/application/AppDependencies';
import type { NilayamApi } from '../../../shared/infrastructure/api/generated';

const REGISTRATION_KEY = 'pushRegistration';
const RESPONSE_MARGIN_SECONDS = 10;
/** After a long absence only the latest notifications are displayed; the inbox has the rest. */
const MAX_DISPLAYED_COUNT = 5;

interface Registration {
  token: string;
  userId: string;
  lastDisplayedId: number;
}

interface ReceiverDependencies extends Pick<AppDependencies, 'storage' | 'notifier'> {
  api: NilayamApi;
  i18n: I18n;
  userId: string;
}

/** Fetches the notifications that this device has not displayed yet, and displays them. */
export class NotificationReceiver {
  constructor(private readonly dependencies: ReceiverDependencies) {}

  /** Waits up to `timeoutSeconds` for a notification. Returns whether any arrived. */
  async receiveNotifications(timeoutSeconds: number, signal?: AbortSignal): Promise<boolean> {
    const { api, notifier, i18n } = this.dependencies;
    const registration = await this.ensureRegistration();
    const { data } = await api.pollNotifications({
      query: { afterId: registration.lastDisplayedId, timeoutSeconds },
      timeout: (timeoutSeconds + RESPONSE_MARGIN_SECONDS) * 1000,
      signal,
    });

    const latestNotification = data.items.at(-1);
    if (!latestNotification) {
      return false;
    }

    // A notification that the system refuses to display is still in the inbox.
    const channelName = i18n.t('notifications:channelName');
    await Promise.allSettled(
      data.items
        .slice(-MAX_DISPLAYED_COUNT)
        .map(item => notifier.displayNotification(item, channelName)),
    );
    await this.saveRegistration({ ...registration, lastDisplayedId: latestNotification.id });
    return true;
  }

  private async ensureRegistration(): Promise<Registration> {
    const { api, storage, userId } = this.dependencies;
    const stored: Registration | null = JSON.parse(
      (await storage.getItem(REGISTRATION_KEY)) ?? 'null',
    );
    if (stored?.userId === userId) {
      return stored;
    }

    const token = stored?.token ?? generateUuid();
    const { data } = await api.registerDevice({ body: { token } });
    return this.saveRegistration({ token, userId, lastDisplayedId: data.latestNotificationId });
  }

  private async saveRegistration(registration: Registration): Promise<Registration> {
    await this.dependencies.storage.setItem(REGISTRATION_KEY, JSON.stringify(registration));
    return registration;
  }
}
