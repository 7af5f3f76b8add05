export const notifications = {
  title: 'Notifications',
  channelName: 'Building updates',
  unread: '{{unreadCount}} unread',
  new: 'New',
  markAllRead: 'Mark all as read',
  emptyTitle: 'Nothing new',
  emptyMessage: 'Updates from your buildings will show here.',
  denied: 'Alerts are off on this phone. Updates still show here.',
};
