import type { pickList as source } from '../en/pickList';

export const pickList: typeof source = {
  title: 'माल यादी',
  allRoutes: 'सर्व लाइन',
  leftToDeliver: '{{quantity}} देणे बाकी',
  skipped: 'खाडा, बेरजेत धरलेला नाही',
  emptyTitle: 'माल घ्यायचा नाही',
  emptyMessage: 'या दिवशी डिलिव्हरी नाही. दुसरी तारीख निवडा.',
  shareFailed: 'यादी पाठवता आली नाही. पुन्हा प्रयत्न करा.',
};
