import type { pickList as source } from '../en/pickList';

export const pickList: typeof source = {
  title: 'माल सूची',
  allRoutes: 'सभी लाइनें',
  leftToDeliver: '{{quantity}} देना बाकी',
  skipped: 'नागा, कुल में नहीं गिना',
  emptyTitle: 'कोई माल नहीं लेना है',
  emptyMessage: 'इस दिन कोई डिलीवरी नहीं है। दूसरी तारीख चुनें।',
  shareFailed: 'सूची भेजी नहीं जा सकी। फिर से कोशिश करें।',
};
