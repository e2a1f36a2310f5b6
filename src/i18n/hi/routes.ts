import type { routes as source } from '../en/routes';

export const routes: typeof source = {
  title: 'लाइनें',
  addRoute: 'लाइन जोड़ें',
  editRoute: 'लाइन बदलें',
  deleteRoute: 'लाइन हटाएँ',
  deleteMessage: '{{name}} हट जाएगी। इसके ग्राहक बिना लाइन के बने रहेंगे।',
  emptyTitle: 'अभी कोई लाइन नहीं',
  emptyMessage: 'लाइन यानी वह क्रम जिसमें आप ग्राहकों के यहाँ जाते हैं।',
  routeName: 'लाइन का नाम',
  routeNameExample: 'स्टेशन रोड',
  assignee: 'कौन पहुँचाता है',
  unassigned: 'कोई तय नहीं',
  assumeDelivered: 'बिना दर्ज किए पहुँचाया मानें',
  assumeDeliveredHint:
    'जिन घरों का नागा नहीं लिखा, वे आधी रात को पहुँचाए माने जाएँगे। अख़बार की लाइन के लिए ठीक है।',
  stopCount_one: '{{count}} घर',
  stopCount_other: '{{count}} घर',
  stopOrder: 'घरों का क्रम',
  stopOrderHint: 'क्रम बदलने के लिए बाईं ओर से पकड़कर खिसकाएँ।',
  noStops: 'ग्राहक जोड़ते समय यह लाइन चुनें, वे यहाँ दिखेंगे।',
  dragStop: '{{name}} को खिसकाएँ',
  stopActions: '{{name}} के विकल्प',
  moveAfter: 'इनके बाद रखें…',
  startOfRoute: 'लाइन की शुरुआत में',
  addCustomerAfter: 'इस घर के बाद ग्राहक जोड़ें',
};
