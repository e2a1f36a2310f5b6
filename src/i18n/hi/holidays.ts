import type { holidays as source } from '../en/holidays';

export const holidays: typeof source = {
  title: 'बंद के दिन',
  addHoliday: 'बंद का दिन जोड़ें',
  deleteHoliday: 'बंद का दिन हटाएँ',
  notice: '{{dates}} बंद',
  deleteMessage: '{{dates}} को डिलीवरी फिर से लगेगी।',
  emptyTitle: 'कोई बंद का दिन नहीं',
  emptyMessage: 'जिस दिन आप नहीं पहुँचाते, वह जोड़ें। उस दिन का बिल नहीं लगेगा।',
  allRoutes: 'सभी लाइनें',
  allProducts: 'सारा सामान',
  oneDay: 'सिर्फ़ एक दिन',
  noteExample: 'दिवाली',
};
