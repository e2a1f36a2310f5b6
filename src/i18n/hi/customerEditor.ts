import type { customerEditor as source } from '../en/customerEditor';

export const customerEditor: typeof source = {
  flat: 'फ़्लैट',
  building: 'बिल्डिंग और विंग',
  instruction: 'डिलीवरी की सूचना',
  instructionHint: 'यह स्टाफ़ को लाइन पर दिखती है, जैसे “घंटी न बजाएँ”।',
  pickContact: 'फ़ोन के कॉन्टैक्ट से चुनें',
  contactsDenied: 'फेरी को कॉन्टैक्ट पढ़ने की अनुमति नहीं है। सेटिंग में अनुमति दें, या नाम और नंबर लिखें।',
  openSettings: 'सेटिंग खोलें',
  choosePhone: 'कौन सा नंबर?',
  duplicateTitle: 'पहले से ग्राहक हैं?',
  duplicateMessage: 'आपके पास पहले से हैं: {{customer}}।',
  addDuplicate: 'अलग ग्राहक के रूप में जोड़ें',
};
