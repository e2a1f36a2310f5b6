import type { Language } from '../../domain/enums.ts';

const ENGLISH_TEXTS = {
  title: 'Delete your account',
  introduction:
    'Deleting your account removes your number and signs out all your phones. If you own a business, it is deleted too. We ask you to confirm first.',
  phoneLabel: 'Mobile number',
  sendCode: 'Send code',
  formatCodeSent: (phone: string) => `We sent a 6-digit code by SMS to ${phone}.`,
  codeLabel: 'Code',
  submitCode: 'Continue',
  restart: 'Start again',
  formatQuestion: (phone: string) => `Delete the account of ${phone}?`,
  formatOwnerWarning: (businessName: string) =>
    `This also deletes ${businessName}, with all its customers, deliveries, bills and payments. To keep them, first export them or make a team member the owner, in the app.`,
  formatMemberWarning: (businessName: string) =>
    `You leave ${businessName}. What you recorded stays in its books. Entries that your phone has not sent yet are lost.`,
  irreversible: 'This cannot be undone.',
  confirm: 'Delete for good',
  cancel: 'Keep my account',
  deleted:
    'Your account is deleted. Each of your phones erases its copy when Pheri next connects from it.',
  noAccount: 'This number has no Pheri account, so there is nothing to delete.',
  errors: {
    phoneInvalid: 'Enter a 10-digit mobile number.',
    codeInvalid: 'That code is not right. Check the SMS.',
    codeExpired: 'That code no longer works. Ask for a new one.',
    codeNotSent: 'The SMS could not be sent. Try again in a few minutes.',
    rateLimited: 'Too many codes were asked for. Try again later.',
  },
};

export type DeletionError = keyof typeof ENGLISH_TEXTS.errors;

export const DELETION_TEXTS: Record<Language, typeof ENGLISH_TEXTS> = {
  en: ENGLISH_TEXTS,
  hi: {
    title: 'अपना खाता हटाएँ',
    introduction:
      'खाता हटाने पर आपका नंबर हट जाता है और आपके सभी फ़ोन साइन आउट हो जाते हैं। अगर आप किसी व्यापार के मालिक हैं, तो वह भी हट जाएगा। हटाने से पहले हम आपसे पूछेंगे।',
    phoneLabel: 'मोबाइल नंबर',
    sendCode: 'कोड भेजें',
    formatCodeSent: (phone) => `हमने ${phone} पर SMS से 6 अंकों का कोड भेजा है।`,
    codeLabel: 'कोड',
    submitCode: 'आगे बढ़ें',
    restart: 'फिर से शुरू करें',
    formatQuestion: (phone) => `${phone} का खाता हटाएँ?`,
    formatOwnerWarning: (businessName) =>
      `इससे ${businessName} भी अपने सभी ग्राहकों, डिलीवरी, बिलों और भुगतानों के साथ हट जाएगा। इन्हें रखना हो तो पहले ऐप में एक्सपोर्ट करें या टीम के किसी सदस्य को मालिक बनाएँ।`,
    formatMemberWarning: (businessName) =>
      `आप ${businessName} से बाहर हो जाएँगे। आपकी की हुई एंट्री उसके हिसाब में रहेंगी। जो एंट्री फ़ोन से अभी नहीं गई हैं, वे मिट जाएँगी।`,
    irreversible: 'इसे वापस नहीं लाया जा सकता।',
    confirm: 'हमेशा के लिए हटाएँ',
    cancel: 'खाता रहने दें',
    deleted:
      'आपका खाता हटा दिया गया है। आपके हर फ़ोन पर फेरी अगली बार इंटरनेट से जुड़ते ही अपनी कॉपी मिटा देगा।',
    noAccount: 'इस नंबर पर फेरी का कोई खाता नहीं है, इसलिए हटाने को कुछ नहीं है।',
    errors: {
      phoneInvalid: '10 अंकों का मोबाइल नंबर डालें।',
      codeInvalid: 'यह कोड सही नहीं है। SMS देखें।',
      codeExpired: 'यह कोड अब नहीं चलेगा। नया कोड मँगाएँ।',
      codeNotSent: 'SMS नहीं जा सका। कुछ मिनट बाद कोशिश करें।',
      rateLimited: 'बहुत बार कोड मँगाया गया। बाद में कोशिश करें।',
    },
  },
  mr: {
    title: 'तुमचे खाते हटवा',
    introduction:
      'खाते हटवल्यावर तुमचा नंबर काढला जातो आणि तुमचे सर्व फोन साइन आउट होतात. तुम्ही व्यवसायाचे मालक असाल तर तोही हटवला जाईल. हटवण्याआधी आम्ही तुम्हाला विचारू.',
    phoneLabel: 'मोबाइल नंबर',
    sendCode: 'कोड पाठवा',
    formatCodeSent: (phone) => `आम्ही ${phone} वर SMS ने 6 अंकी कोड पाठवला आहे.`,
    codeLabel: 'कोड',
    submitCode: 'पुढे चला',
    restart: 'पुन्हा सुरू करा',
    formatQuestion: (phone) => `${phone} चे खाते हटवायचे?`,
    formatOwnerWarning: (businessName) =>
      `यामुळे ${businessName} हा व्यवसायही सर्व ग्राहक, डिलिव्हरी, बिले आणि पेमेंटसह हटवला जाईल. ते ठेवायचे असेल तर आधी ॲपमध्ये एक्सपोर्ट करा किंवा टीममधील सदस्याला मालक करा.`,
    formatMemberWarning: (businessName) =>
      `तुम्ही ${businessName} मधून बाहेर पडाल. तुम्ही केलेल्या नोंदी त्यांच्या हिशोबात राहतील. फोनवरून अजून न गेलेल्या नोंदी पुसल्या जातील.`,
    irreversible: 'हे परत आणता येणार नाही.',
    confirm: 'कायमचे हटवा',
    cancel: 'खाते राहू द्या',
    deleted:
      'तुमचे खाते हटवले आहे. तुमच्या प्रत्येक फोनवर फेरी पुढच्या वेळी इंटरनेटला जोडले की त्यातील प्रत पुसली जाईल.',
    noAccount: 'या नंबरवर फेरीचे खाते नाही, त्यामुळे हटवण्यासारखे काही नाही.',
    errors: {
      phoneInvalid: '10 अंकी मोबाइल नंबर टाका.',
      codeInvalid: 'हा कोड बरोबर नाही. SMS तपासा.',
      codeExpired: 'हा कोड आता चालणार नाही. नवीन कोड मागवा.',
      codeNotSent: 'SMS पाठवता आला नाही. काही मिनिटांनी प्रयत्न करा.',
      rateLimited: 'खूप वेळा कोड मागवला आहे. नंतर प्रयत्न करा.',
    },
  },
};
