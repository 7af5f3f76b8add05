import { InboxScreen } from './screens/InboxScreen';

export { NotificationReceiver } from './application/NotificationReceiver';
export { InboxButton } from './components/InboxButton';
export { useMarkRead } from './hooks/useMarkRead';
export { useNotificationPolling } from './hooks/useNotificationPolling';
export { usePermissionPrompt } from './hooks/usePermissionPrompt';

export const NOTIFICATION_SCREENS = { Inbox: InboxScreen };
