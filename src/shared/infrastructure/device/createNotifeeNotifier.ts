import notifee, {
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  type Notification as DisplayedNotification,
  type Event,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { ObservableValue } from '../../application/ObservableValue';
import type { LocalNotifier } from '../../application/ports/LocalNotifier';
import { LIGHT_COLORS } from '../../ui/theme/tokens';
import type { Notification } from '../api/generated';

/** notifee renders the title, subtitle and body as HTML on Android. */
function escapeForPlatform(text: string): string {
  return Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;
}

/** Registers notifee's event handlers, so it must be called while `index.js` loads. */
export function createNotifeeNotifier(): LocalNotifier {
  const tappedNotification = new ObservableValue<Notification | null>(null);

  function recordTap(displayedNotification: DisplayedNotification | undefined): void {
    const json = displayedNotification?.data?.json;
    if (typeof json === 'string') {
      tappedNotification.setValue(JSON.parse(json));
    }
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) {
      recordTap(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  if (Platform.OS === 'android') {
    notifee.getInitialNotification().then(initial => recordTap(initial?.notification));
  }

  return {
    tappedNotification,
    dismissAll: () => notifee.cancelAllNotifications(),

    async hasPermission() {
      const { authorizationStatus } = await notifee.getNotificationSettings();
      return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
    },

    async requestPermission() {
      await notifee.requestPermission();
    },

    async displayNotification(notification, channelName) {
      const channelId = await notifee.createChannel({
        id: 'updates',
        name: channelName,
        importance: AndroidImportance.HIGH,
      });
      const body = escapeForPlatform(notification.body);
      await notifee.displayNotification({
        id: String(notification.id),
        title: escapeForPlatform(notification.title),
        subtitle: escapeForPlatform(notification.buildingName),
        body,
        data: { json: JSON.stringify(notification) },
        android: {
          channelId,
          smallIcon: 'ic_notification',
          color: LIGHT_COLORS.primary,
          // notifee throws for a big-text style with empty text.
          ...(body !== '' && { style: { type: AndroidStyle.BIGTEXT, text: body } }),
          onlyAlertOnce: true,
          pressAction: { id: 'default' },
        },
      });
    },
  };
}
