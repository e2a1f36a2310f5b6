import type { customerPage as source } from '../en/customerPage';

export const customerPage: typeof source = {
  link: {
    title: 'ग्राहक का पेज',
    description:
      'एक लिंक से ग्राहक को अपनी डिलीवरी, बिल और भुगतान दिखते हैं, कोई ऐप नहीं चाहिए। बिल, रसीद और याद दिलाने के मैसेज में भी यही लिंक जाता है।',
    opened: 'आख़िरी बार {{date}} को खोला',
    notOpened: 'यह लिंक अभी खोला नहीं गया।',
    notSynced: 'फ़ोन सिंक होने पर लिंक दिखेगा।',
    send: 'लिंक भेजें',
    replace: 'लिंक बदलें',
    replaceTitle: 'लिंक बदलें?',
    replaceMessage: 'पुराना लिंक तुरंत बंद हो जाएगा। ग्राहक को नया लिंक भेजें।',
  },
  messages: {
    link: 'आपकी डिलीवरी, बिल और भुगतान:',
    keepLink: 'यह लिंक सँभालकर रखें। यह सिर्फ़ आपके लिए है, और इसमें हमेशा ताज़ा हिसाब दिखता है।',
    broadcast: 'नमस्ते। आपका {{month}} का बिल तैयार है। देखने और भुगतान के लिए हमारा पहले भेजा लिंक खोलें।',
  },
  queue: {
    status: 'अपने पेज पर देखते हैं',
    omitted_one: '{{count}} ग्राहक अपना पेज देखते हैं, इसलिए इस कतार में नहीं हैं।',
    omitted_other: '{{count}} ग्राहक अपना पेज देखते हैं, इसलिए इस कतार में नहीं हैं।',
    broadcast: 'ब्रॉडकास्ट लिस्ट के लिए मैसेज',
  },
  requests: {
    count_one: 'ग्राहक का {{count}} अनुरोध',
    count_other: 'ग्राहकों के {{count}} अनुरोध',
    open: 'जवाब दें',
    accept: 'मंज़ूर करें',
    acceptAll: 'सब मंज़ूर करें',
    decline: 'मना करें',
    accepted: 'मंज़ूर किया',
    declined: 'मना किया',
    expired_one: '{{count}} अनुरोध अब लागू नहीं हो सकता। उसके लिए कुछ नहीं बदला।',
    expired_other: '{{count}} अनुरोध अब लागू नहीं हो सकते। उनके लिए कुछ नहीं बदला।',
    unanswered: 'अनुरोध, जवाब बाकी: {{request}}',
    markRestWarning: 'जिस दिन ग्राहक ने नागा माँगा है, वह जवाब देने तक दर्ज नहीं होगा।',
    billingWarning_one: 'ग्राहक के {{count}} अनुरोध का जवाब बाकी है। आपके जवाब से बिल बदल सकता है।',
    billingWarning_other: 'ग्राहकों के {{count}} अनुरोधों का जवाब बाकी है। आपके जवाब से बिल बदल सकते हैं।',
    actions: {
      pause: '{{product}} नहीं चाहिए',
      quantity: 'कुल {{quantity}} {{product}}',
      order: '{{quantity}} {{product}} अलग से',
    },
  },
  settings: {
    title: 'ग्राहकों के अनुरोध',
    mode: 'ग्राहक के पेज से माँगे गए बदलाव',
    modes: { off: 'बंद', ask: 'मुझसे पूछें', automatic: 'अपने आप मंज़ूर' },
    cutoff: 'आख़िरी समय',
    cutoffHint: 'इस समय के बाद, कल के बदलाव के लिए आपकी हाँ चाहिए।',
  },
};
