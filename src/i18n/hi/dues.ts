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
  remindedOn: 'याद दिलाया: {{date}}',
  reminders: {
    title: 'याद दिलाएँ',
    open: 'याद दिलाएँ',
    progress: '{{totalCount}} में से {{remindedCount}} को याद दिलाया',
    statuses: {
      pending: 'अभी याद नहीं दिलाया',
      skipped: 'छोड़ दिया',
      claimed: 'कहा, UPI से दिया',
      noPhone: 'मोबाइल नंबर नहीं है',
    },
  },
  collect: {
    title: 'वसूली',
    progress: '{{stopCount}} में से {{visitedCount}} हो गए',
    paidToday: 'आज {{amount}} जमा',
    full: 'पूरे {{amount}}',
    part: 'थोड़े',
    defer: 'बाद में आना',
    reopen: 'अभी लें',
    paid: '{{amount}} जमा',
    deferred: 'बाद में बुलाया · {{date}}',
    emptyTitle: 'कोई वसूली बाकी नहीं',
  },
};
