import type { Notification } from '../../infrastructure/api/generated';
import type { ObservableValue } from '../ObservableValue';

export interface LocalNotifier {
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<void>;
  /** `channelName` is the name under which Android lists these notifications in its settings. */
  displayNotification(notification: Notification, channelName: string): Promise<void>;
  dismissAll(): Promise<void>;
  /** Holds the notification that was tapped until the app has opened it and set null. */
  tappedNotification: ObservableValue<Notification | null>;
}
