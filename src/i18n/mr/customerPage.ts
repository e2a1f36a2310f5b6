import type { customerPage as source } from '../en/customerPage';

export const customerPage: typeof source = {
  link: {
    title: 'ग्राहकाचे पान',
    description:
      'एका लिंकवर ग्राहकाला आपला रतीब, बिले आणि जमा दिसते, ॲप लागत नाही. बिल, पावती आणि आठवणीच्या मेसेजमध्येही हीच लिंक जाते.',
    opened: 'शेवटचे {{date}} रोजी उघडले',
    notOpened: 'ही लिंक अजून उघडलेली नाही.',
    notSynced: 'फोन सिंक झाल्यावर लिंक दिसेल.',
    send: 'लिंक पाठवा',
    replace: 'लिंक बदला',
    replaceTitle: 'लिंक बदलायची?',
    replaceMessage: 'जुनी लिंक लगेच बंद होईल. ग्राहकाला नवी लिंक पाठवा.',
  },
  messages: {
    link: 'तुमचा रतीब, बिले आणि जमा:',
    keepLink: 'ही लिंक जपून ठेवा. ती फक्त तुमच्यासाठी आहे, आणि तिथे नेहमी ताजा हिशोब दिसतो.',
    broadcast:
      'नमस्कार. तुमचे {{month}} चे बिल तयार आहे. पाहण्यासाठी आणि भरण्यासाठी आम्ही आधी पाठवलेली लिंक उघडा.',
  },
  queue: {
    status: 'स्वतःच्या पानावर पाहतात',
    omitted_one: '{{count}} ग्राहक स्वतःचे पान पाहतात, म्हणून या रांगेत नाहीत.',
    omitted_other: '{{count}} ग्राहक स्वतःचे पान पाहतात, म्हणून या रांगेत नाहीत.',
    broadcast: 'ब्रॉडकास्ट लिस्टसाठी मेसेज',
  },
  requests: {
    count_one: 'ग्राहकाची {{count}} विनंती',
    count_other: 'ग्राहकांच्या {{count}} विनंत्या',
    open: 'उत्तर द्या',
    accept: 'मंजूर करा',
    acceptAll: 'सर्व मंजूर करा',
    decline: 'नाकारा',
    accepted: 'मंजूर केले',
    declined: 'नाकारले',
    expired_one: '{{count}} विनंती आता लागू होऊ शकत नाही. तिच्यासाठी काहीही बदलले नाही.',
    expired_other: '{{count}} विनंत्या आता लागू होऊ शकत नाहीत. त्यांच्यासाठी काहीही बदलले नाही.',
    unanswered: 'विनंती, उत्तर बाकी: {{request}}',
    actions: {
      pause: '{{product}} नको',
      quantity: 'एकूण {{quantity}} {{product}}',
      order: '{{quantity}} {{product}} जादा',
    },
  },
  settings: {
    title: 'ग्राहकांच्या विनंत्या',
    mode: 'ग्राहकाच्या पानावरून मागितलेले बदल',
    modes: { off: 'बंद', ask: 'मला विचारा', automatic: 'आपोआप मंजूर' },
    cutoff: 'शेवटची वेळ',
    cutoffHint: 'या वेळेनंतर, उद्याच्या बदलासाठी तुमचा होकार लागतो.',
  },
};
