import type { expenses as source } from '../en/expenses';

export const expenses: typeof source = {
  title: 'खर्च',
  add: 'खर्च लिखें',
  category: 'किस पर',
  monthTotal: 'इस महीने का खर्च',
  paidTo: 'किसे दिया',
  paidBy: 'किसकी वसूली के नकद से दिया?',
  nobody: 'टीम में से कोई नहीं',
  paidToMember: '{{name}} को',
  paidByMember: '{{name}} की वसूली से',
  reversed: 'रद्द',
  reverse: 'खर्च रद्द करें',
  reverseTitle: 'यह खर्च रद्द करें?',
  reverseMessage: '{{category}}, {{amount}}, अब हिसाब में नहीं गिना जाएगा।',
  emptyTitle: 'इस महीने कोई खर्च नहीं',
  emptyMessage: 'असली मुनाफ़ा देखने के लिए पेट्रोल, पगार और किराया लिखें।',
  categories: {
    fuel: 'पेट्रोल-डीज़ल',
    salary: 'पगार',
    rent: 'किराया',
    repairs: 'मरम्मत',
    electricity: 'बिजली',
    packaging: 'पैकिंग',
    other: 'अन्य',
  },
};
