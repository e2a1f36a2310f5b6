import type { dues as source } from '../en/dues';

export const dues: typeof source = {
  title: 'उधारी',
  total: 'एकूण बाकी',
  customerCount: 'ग्राहक',
  sort: 'क्रम',
  sortOrders: {
    amount: 'मोठी आधी',
    age: 'जुनी आधी',
  },
  sinceToday: 'आजपासून बाकी',
  age_one: '{{count}} दिवसापासून बाकी',
  age_other: '{{count}} दिवसांपासून बाकी',
  remind: '{{name}} यांना आठवण करा',
  reminderMessage: 'तुमचे *{{amount}}* बाकी आहेत. आधीच दिले असतील तर या संदेशाकडे दुर्लक्ष करा.',
  emptyTitle: 'कोणाकडेही बाकी नाही',
  emptyMessage: 'ज्यांचे पक्के बिल बाकी आहे ते ग्राहक इथे दिसतील.',
};
