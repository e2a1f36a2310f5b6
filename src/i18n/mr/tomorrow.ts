import type { tomorrow as source } from '../en/tomorrow';

export const tomorrow: typeof source = {
  search: 'नाव किंवा फ्लॅट',
  otherDate: 'दुसरी तारीख',
  none: 'नको',
  notDue: 'या दिवशी रतीब नसतो',
  noSubscription: 'या दिवशी कोणताही रतीब नाही.',
  alreadyMarked: 'लाइनमध्ये नोंद झाली आहे',
  changeCount_one: '{{count}} बदल',
  changeCount_other: '{{count}} बदल',
  emptyTitle: 'या दिवशी बदल नाहीत',
  emptyMessage: 'नाव किंवा फ्लॅट लिहा, मग "नको", − किंवा + दाबा. बदल फक्त या दिवसापुरता लगेच सेव्ह होतो.',
  moreMatches: 'आणखी {{omittedCount}}. पूर्ण नाव किंवा फ्लॅट लिहा.',
  removePauseMessage: '{{product}}: ही सुट्टी एका दिवसापेक्षा मोठी आहे. ती पूर्ण काढली जाईल.',
};
