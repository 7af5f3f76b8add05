export const notifications = {
  title: 'నోటిఫికేషన్లు',
  channelName: 'బిల్డింగ్ సమాచారం',
  unread: '{{unreadCount}} చదవనివి',
  new: 'కొత్తది',
  markAllRead: 'అన్నీ చదివాను',
  emptyTitle: 'కొత్తవి ఏమీ లేవు',
  emptyMessage: 'మీ బిల్డింగ్ సమాచారం ఇక్కడ కనిపిస్తుంది.',
  denied: 'ఈ ఫోన్‌లో అలర్ట్‌లు ఆఫ్‌లో ఉన్నాయి. సమాచారం ఇక్కడ కనిపిస్తుంది.',
};
