import type { holidays as source } from '../en/holidays';

export const holidays: typeof source = {
  title: 'सुट्टीचे दिवस',
  addHoliday: 'सुट्टी जोडा',
  deleteHoliday: 'सुट्टी हटवा',
  notice: '{{dates}} सुट्टी',
  deleteMessage: '{{dates}} रोजी डिलिव्हरी पुन्हा लागेल.',
  emptyTitle: 'एकही सुट्टी नाही',
  emptyMessage: 'ज्या दिवशी तुम्ही पोहोचवत नाही तो जोडा. त्या दिवसाचे बिल लागणार नाही.',
  allRoutes: 'सर्व लाइन',
  allProducts: 'सर्व माल',
  oneDay: 'फक्त एक दिवस',
  noteExample: 'दिवाळी',
};
