import type { dues as source } from '../en/dues';

export const dues: typeof source = {
  title: 'उधारी',
  total: 'कुल बाकी',
  customerCount: 'ग्राहक',
  sort: 'क्रम',
  sortOrders: {
    amount: 'बड़ी पहले',
    age: 'पुरानी पहले',
  },
  sinceToday: 'आज से बाकी',
  age_one: '{{count}} दिन से बाकी',
  age_other: '{{count}} दिन से बाकी',
  remind: '{{name}} को याद दिलाएँ',
  reminderMessage: 'आपके *{{amount}}* बाकी हैं। अगर दे चुके हैं, तो इस संदेश पर ध्यान न दें।',
  emptyTitle: 'किसी पर कुछ बाकी नहीं',
  emptyMessage: 'जिनका पक्का बिल बाकी है, वे ग्राहक यहाँ दिखेंगे।',
};
