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
  remindedOn: 'आठवण केली: {{date}}',
  reminders: {
    title: 'आठवण करा',
    open: 'आठवण करा',
    progress: '{{totalCount}} पैकी {{remindedCount}} जणांना आठवण केली',
    statuses: {
      pending: 'अजून आठवण केली नाही',
      skipped: 'वगळले',
      claimed: 'UPI केले म्हणतात',
      noPhone: 'मोबाइल नंबर नाही',
    },
  },
  collect: {
    title: 'वसुली',
    progress: '{{stopCount}} पैकी {{visitedCount}} झाले',
    paidToday: 'आज {{amount}} जमा',
    full: 'पूर्ण {{amount}}',
    part: 'थोडे',
    defer: 'नंतर या',
    reopen: 'आता घ्या',
    paid: '{{amount}} जमा',
    deferred: 'नंतर या म्हणाले · {{date}}',
    emptyTitle: 'वसुली बाकी नाही',
  },
};
