import type { reviews as source } from '../en/reviews';

export const reviews: typeof source = {
  title: 'तपासायचे बाकी',
  open: 'तपासा',
  pendingCount_one: '{{count}} नोंद तुम्हाला तपासायची आहे.',
  pendingCount_other: '{{count}} नोंदी तुम्हाला तपासायच्या आहेत.',
  explanation: 'मंजूर करेपर्यंत या नोंदी हिशोबात धरल्या जाणार नाहीत.',
  reasons: {
    PERIOD_LOCKED: '{{name}} यांची नोंद. बिल पक्के झाल्यावर पोहोचली.',
    ROUTE_NOT_ASSIGNED: '{{name}} यांची नोंद. ही लाइन आता त्यांच्याकडे नाही.',
    MEMBER_REMOVED: '{{name}} यांची नोंद. ते आता टीममध्ये नाहीत.',
  },
  collected: 'जमा ({{mode}})',
  duesChange: {
    increase: 'बाकी वाढेल',
    decrease: 'बाकी कमी होईल',
  },
  billChange: {
    increase: 'पुढचे बिल वाढेल',
    decrease: 'पुढचे बिल कमी होईल',
  },
  actions: {
    accept: 'मंजूर करा',
    dismiss: 'नामंजूर करा',
  },
  results: {
    accept: 'मंजूर केले',
    dismiss: 'नामंजूर केले',
  },
  emptyTitle: 'तपासायला काही नाही',
  emptyMessage: 'उशिरा पोहोचलेल्या किंवा लाइन सोडलेल्या सदस्याच्या डिलिव्हरी आणि रोख नोंदी इथे दिसतील.',
};
