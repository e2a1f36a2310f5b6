import type { tomorrow as source } from '../en/tomorrow';

export const tomorrow: typeof source = {
  search: 'नाम या फ़्लैट',
  otherDate: 'दूसरी तारीख',
  none: 'नहीं',
  notDue: 'इस दिन बारी नहीं है',
  noSubscription: 'इस दिन कोई बंधी नहीं है।',
  alreadyMarked: 'लाइन में दर्ज हो चुका है',
  changeCount_one: '{{count}} बदलाव',
  changeCount_other: '{{count}} बदलाव',
  emptyTitle: 'इस दिन कोई बदलाव नहीं',
  emptyMessage: 'नाम या फ़्लैट लिखें, फिर "नहीं", − या + दबाएँ। बदलाव सिर्फ़ इस दिन के लिए तुरंत सेव होगा।',
  moreMatches: '{{omittedCount}} और। पूरा नाम या फ़्लैट लिखें।',
  removePauseMessage: '{{product}} की छुट्टी एक दिन से लंबी है। पूरी छुट्टी हट जाएगी।',
};
