export const notifications = {
  title: 'सूचनाएँ',
  channelName: 'बिल्डिंग की सूचनाएँ',
  unread: '{{unreadCount}} नई',
  new: 'नई',
  markAllRead: 'सब पढ़ लिया',
  emptyTitle: 'कुछ नया नहीं',
  emptyMessage: 'आपकी बिल्डिंग की सूचनाएँ यहाँ दिखेंगी।',
  denied: 'इस फ़ोन पर अलर्ट बंद हैं। सूचनाएँ यहाँ दिखती रहेंगी।',
};
