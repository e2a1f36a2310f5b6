import type { settings as source } from '../en/settings';

export const settings: typeof source = {
  title: 'सेटिंग',
  businessDetails: 'व्यापार की जानकारी',
  businessDetailsHint: 'पता, UPI ID, GST, बिल के अक्षर ({{prefix}})',
  printedOnBills: 'आपके बिलों पर छपती है',
  businessName: 'व्यापार का नाम',
  address: 'पता',
  upiId: 'UPI ID',
  upiIdHint: 'ग्राहक बिल का QR कोड स्कैन करके इस ID पर पैसे भेजेंगे।',
  invoicePrefix: 'बिल नंबर के पहले अक्षर',
  invoicePrefixHint: 'GD से बिल नंबर GD-2611-0001 जैसा बनेगा।',
  billLanguage: 'बिल की भाषा',
  gstin: 'GST नंबर',
  monthlyCharge: 'महीने का डिलीवरी चार्ज',
  monthlyChargeHint: 'हर बिल में महीने में एक बार जुड़ेगा। किसी ग्राहक के लिए अलग भी रख सकते हैं।',
  roundOffLimit: 'छूट की सीमा',
  roundOffLimitHint: 'इतने तक कम मिलें, तो बाकी छोड़ सकते हैं। ज़्यादा से ज़्यादा ₹100; 0 से छूट बंद।',
  syncIssues: 'सिंक',
  syncIssuesHint: 'जो एंट्री अभी भेजी नहीं गईं',
  phones: {
    title: 'साइन इन किए फ़ोन',
    othersTitle: 'आपके दूसरे फ़ोन',
    advice:
      'जो फ़ोन खो गया है या अब आपके पास नहीं है, उसे साइन आउट करें। उसमें आपका सिम था तो सिम भी बंद करवाएँ।',
    unnamed: 'फ़ोन',
    current: 'यह फ़ोन',
    signOutTitle: '{{name}} को साइन आउट करें?',
    lastUsed: 'इस्तेमाल: {{date}}',
    signedIn: '{{date}} से',
    none: 'कोई फ़ोन साइन इन नहीं है।',
    signOut: 'वह फ़ोन साइन आउट करें',
    signOutMessage:
      'उस फ़ोन को नया कुछ नहीं मिलेगा और इंटरनेट से जुड़ते ही उसमें फेरी बंद हो जाएगा। उसकी न भेजी गई एंट्री इसी नंबर से दोबारा साइन इन करने तक उसी में रहेंगी।',
    keep: 'साइन इन रहने दें',
  },
  number: {
    title: 'मेरा नंबर बदलें',
    introduction:
      'आप {{phone}} से साइन इन करते हैं। दोनों सिम पास रखें: दोनों पर कोड आ सकता है। आपकी एंट्री जैसी हैं वैसी रहेंगी।',
    newNumber: 'नया मोबाइल नंबर',
    submit: 'नंबर बदलें',
    changed: 'नंबर बदल गया',
  },
  help: 'मदद',
  version: 'फेरी वर्ज़न {{version}}',
  privacyPolicy: 'गोपनीयता नीति',
  joinAfterDeleting: 'एक नंबर एक ही व्यापार में रह सकता है। अगर {{name}} गलती से बना है, तो उसे हटाकर जुड़ें।',
  joinAfterLeaving:
    'एक नंबर एक ही व्यापार में रह सकता है। जुड़ने के लिए पहले {{name}} के मालिक से आपको हटाने को कहें।',
  deleteOwnBusiness: 'मेरा व्यापार हटाएँ',
  signOut: 'साइन आउट',
  signOutMessage: 'दोबारा साइन इन करने के लिए नया कोड लगेगा।',
  issuesWarning: 'पहले सिंक की दिक्कतें देख लें: नामंज़ूर एंट्री आपके खाते के साथ मिट जाएगी।',
  unsyncedWarning_one: '{{count}} एंट्री अभी भेजी नहीं गई। पहले इंटरनेट चालू करें, ताकि वह खो न जाए।',
  unsyncedWarning_other: '{{count}} एंट्री अभी भेजी नहीं गईं। पहले इंटरनेट चालू करें, ताकि वे खो न जाएँ।',
  deleteBusiness: 'व्यापार हटाएँ',
  deleteBusinessMessage:
    '{{name}} और उसके सभी ग्राहक, डिलीवरी, बिल और जमा सबके लिए मिट जाएँगे। यह वापस नहीं होगा। पहले अपना डेटा निकाल लें।',
  deleteAccount: 'मेरा खाता हटाएँ',
  deleteAccountMessage:
    'आपका खाता मिट जाएगा और आप {{name}} से बाहर हो जाएँगे। आपकी दर्ज की हुई डिलीवरी और नकद उसके हिसाब में रहेंगे।',
};
