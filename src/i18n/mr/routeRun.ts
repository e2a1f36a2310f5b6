import type { routeRun as source } from '../en/routeRun';

export const routeRun: typeof source = {
  progress: 'किती झाले',
  markedCount: '{{total}} पैकी {{markedCount}} झाले',
  search: 'ग्राहक शोधा',
  filter: 'दाखवा',
  noMatchHint: 'शोध किंवा फिल्टर बदलून पाहा.',
  noStops: 'या दिवशी डिलिव्हरी नाही',
  noStopsHint: 'ज्या ग्राहकाचा रतीब किंवा ऑर्डर असेल, तो इथे दिसेल.',
  extra: '+जादा',
  held: 'ग्राहकाकडे {{containers}}',
  skipTitle: 'खाडा का झाला?',
  swipe: {
    containers: 'रिकामे परत',
    cash: 'रोख',
  },
  collectCash: 'रोख जमा करा',
  cashSaved: '{{amount}} जमा झाले',
  showUpiQr: 'UPI QR दाखवा',
  editDelivery: 'कमी किंवा जास्त करा',
  openCustomer: 'ग्राहकाची माहिती',
  orderCustomer: 'कोणाची ऑर्डर?',
  markRest: 'उरलेल्या सर्वांना दिले',
  markRestMessage_one: 'उरलेल्या {{count}} घरी "दिले" अशी नोंद होईल. खाडे तसेच राहतील.',
  markRestMessage_other: 'उरलेल्या {{count}} घरी "दिले" अशी नोंद होईल. खाडे तसेच राहतील.',
  markRestConfirm: 'हो, दिले',
  assumedHint: 'दिवस संपल्यावर उरलेले सर्व "दिले" धरले जातील.',
};
