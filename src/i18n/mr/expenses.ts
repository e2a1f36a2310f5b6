import type { expenses as source } from '../en/expenses';

export const expenses: typeof source = {
  title: 'खर्च',
  add: 'खर्च नोंदवा',
  category: 'कशासाठी',
  monthTotal: 'या महिन्याचा खर्च',
  paidTo: 'कोणाला दिला',
  paidBy: 'कोणाच्या वसुलीच्या पैशातून दिला?',
  nobody: 'टीममधील कोणी नाही',
  paidToMember: '{{name}} यांना',
  paidByMember: '{{name}} यांच्या वसुलीतून',
  reversed: 'रद्द',
  reverse: 'खर्च रद्द करा',
  reverseTitle: 'हा खर्च रद्द करायचा?',
  reverseMessage: '{{category}}, {{amount}}, यापुढे हिशोबात धरला जाणार नाही.',
  emptyTitle: 'या महिन्यात खर्च नाही',
  emptyMessage: 'खरा नफा पाहण्यासाठी पेट्रोल, पगार आणि भाडे नोंदवा.',
  categories: {
    fuel: 'पेट्रोल-डिझेल',
    salary: 'पगार',
    rent: 'भाडे',
    repairs: 'दुरुस्ती',
    electricity: 'वीज',
    packaging: 'पॅकिंग',
    other: 'इतर',
  },
};
