import type { reviews as source } from '../en/reviews';

export const reviews: typeof source = {
  title: 'जाँच बाकी',
  open: 'जाँचें',
  pendingCount_one: '{{count}} एंट्री आपको जाँचनी है।',
  pendingCount_other: '{{count}} एंट्री आपको जाँचनी हैं।',
  explanation: 'मंज़ूर करने तक ये आपके हिसाब में नहीं जुड़ेंगी।',
  reasons: {
    PERIOD_LOCKED: '{{name}} की एंट्री। बिल पक्का होने के बाद पहुँची।',
    ROUTE_NOT_ASSIGNED: '{{name}} की एंट्री। यह लाइन अब उनके पास नहीं है।',
    MEMBER_REMOVED: '{{name}} की एंट्री। वे अब टीम में नहीं हैं।',
  },
  collected: 'जमा ({{mode}})',
  duesChange: {
    increase: 'बाकी बढ़ेगा',
    decrease: 'बाकी घटेगा',
  },
  billChange: {
    increase: 'अगला बिल बढ़ेगा',
    decrease: 'अगला बिल घटेगा',
  },
  actions: {
    accept: 'मंज़ूर करें',
    dismiss: 'नामंज़ूर करें',
  },
  results: {
    accept: 'मंज़ूर किया',
    dismiss: 'नामंज़ूर किया',
  },
  emptyTitle: 'जाँचने को कुछ नहीं',
  emptyMessage: 'देर से पहुँची, या लाइन छोड़ चुके सदस्य की डिलीवरी और नकद यहाँ दिखेंगे।',
};
