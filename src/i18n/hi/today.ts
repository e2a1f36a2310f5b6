import type { today as source } from '../en/today';

export const today: typeof source = {
  title: 'आज',
  pastDate: 'आप पिछला दिन देख रहे हैं।',
  futureDate: 'आप आगे का दिन देख रहे हैं।',
  backToToday: 'आज पर जाएँ',
  pendingCollection: 'कुल उधारी',
  cashCollected: 'आज आपने लिया नकद',
  teamCashCollected: 'आज का नकद',
  holiday: 'छुट्टी',
  dormancy: {
    notice: 'बिल बनाना रुका है। {{date}} के बाद क्या दिया?',
    open: 'बताएँ',
    memberNotice: 'फेरी बहुत दिन बंद रही। मालिक के बताने तक बिल नहीं बनेंगे कि उन दिनों क्या दिया गया।',
    title: 'बीच के दिनों का हिसाब',
    explanation:
      '{{date}} के बाद {{dayCount}} दिन से ज़्यादा किसी ने फेरी इंटरनेट के साथ नहीं खोली, इसलिए डिलीवरी गिनना रोक दिया गया।',
    question: 'उन दिनों क्या हुआ?',
    answers: { delivered: 'रोज़ की तरह दिया', stopped: 'देना बंद था' },
    stoppedFromDate: 'इस तारीख से कुछ नहीं दिया',
    results: {
      delivered:
        'ये दिन बाकी दिनों की तरह गिने जाएँगे। जहाँ आप खुद दर्ज करते हैं, वहाँ बिल से पहले “बाकी सब को दिया” दबाएँ।',
      stopped:
        'इस तारीख से बीते कल तक छुट्टी लगेगी, और सिर्फ़ खुद दर्ज की हुई डिलीवरी का बिल बनेगा। आज से डिलीवरी फिर शुरू होगी।',
    },
  },
  billsReady: {
    message_one: '{{month}} का {{count}} बिल जाँचने के लिए तैयार है।',
    message_other: '{{month}} के {{count}} बिल जाँचने के लिए तैयार हैं।',
    open: 'जाँचें',
  },
  unmarkedDays: {
    message: 'दर्ज करना बाकी: {{dates}}',
    more_one: '{{dates}} और पहले का {{count}} दिन',
    more_other: '{{dates}} और पहले के {{count}} दिन',
    open: '{{date}} खोलें',
  },
  stopCount_one: '{{count}} घर',
  stopCount_other: '{{count}} घर',
  statusCounts: {
    pending: '{{stopCount}} बाकी',
    delivered: '{{stopCount}} दिया',
    skipped: '{{stopCount}} नागा',
  },
  noRouteTitle: 'आपको अभी कोई लाइन नहीं मिली',
  noRouteMessage: 'मालिक से लाइन देने को कहें, फिर स्क्रीन नीचे खींचें।',
  openTomorrow: 'कल के बदलाव',
  tomorrowPickList: 'कल की माल सूची',
  recordPayment: 'पैसे जमा करें',
  setup: {
    title: 'अपनी फेरी शुरू करें',
    askOwner: 'यह काम मालिक करेंगे',
    product: {
      title: 'सामान जोड़ें',
      hint: 'आप क्या देते हैं और उसका भाव',
    },
    route: {
      title: 'लाइन जोड़ें',
      hint: 'एक फेरी में आने वाला इलाका',
    },
    customer: {
      title: 'ग्राहक जोड़ें',
      hint: 'कौन लेता है और किस-किस दिन',
    },
  },
  lowStock: {
    title: 'स्टॉक कम है: {{summary}}',
    left: '{{quantity}} बचा है',
    negative: 'शून्य से कम: {{quantity}}',
    dismiss: 'आज के लिए छिपाएँ',
    productCount: '{{productCount}} सामान',
    view: 'देखें',
    openStock: 'स्टॉक खोलें',
  },
  notifications: {
    channelName: 'लाइन और स्टॉक की सूचना',
    offer: 'आज की लाइन में बदलाव या स्टॉक कम होने पर सूचना पाएँ।',
    offerRound: 'आज की लाइन में बदलाव होने पर सूचना पाएँ।',
    turnOn: 'चालू करें',
    denied: 'सूचनाएँ बंद हैं। कम स्टॉक इस स्क्रीन पर दिखता रहेगा।',
    deniedRound: 'सूचनाएँ बंद हैं। बदलाव लाइन में दिखते रहेंगे।',
    openSettings: 'फ़ोन की सेटिंग खोलें',
  },
};
