import type { routeRun as source } from '../en/routeRun';

export const routeRun: typeof source = {
  progress: 'कितना हुआ',
  markedCount: '{{total}} में से {{markedCount}} हो गए',
  search: 'ग्राहक खोजें',
  filter: 'दिखाएँ',
  noMatchHint: 'खोज या फ़िल्टर बदलकर देखें।',
  noStops: 'इस दिन कोई डिलीवरी नहीं',
  noStopsHint: 'जिस ग्राहक की बंधी या ऑर्डर हो, वह यहाँ दिखेगा।',
  extra: '+ज़्यादा',
  held: 'ग्राहक के पास {{containers}}',
  skipTitle: 'नागा क्यों हुआ?',
  swipe: {
    containers: 'खाली वापस',
    cash: 'नकद',
  },
  collectCash: 'नकद जमा करें',
  cashSaved: '{{amount}} जमा हुए',
  showUpiQr: 'UPI QR दिखाएँ',
  editDelivery: 'कम या ज़्यादा करें',
  openCustomer: 'ग्राहक की जानकारी',
  orderCustomer: 'किसका ऑर्डर?',
  markRest: 'बाकी सबको दे दिया',
  markRestMessage_one: 'बचे हुए {{count}} घर पर "दिया" लिखा जाएगा। नागा वैसे ही रहेंगे।',
  markRestMessage_other: 'बचे हुए {{count}} घरों पर "दिया" लिखा जाएगा। नागा वैसे ही रहेंगे।',
  markRestConfirm: 'हाँ, दे दिया',
  assumedHint: 'दिन खत्म होने पर बाकी सब "दिया" माने जाएँगे।',
};
