import type { today as source } from '../en/today';

export const today: typeof source = {
  title: 'आज',
  pastDate: 'तुम्ही मागचा दिवस पाहत आहात.',
  futureDate: 'तुम्ही पुढचा दिवस पाहत आहात.',
  backToToday: 'आजचे पाहा',
  pendingCollection: 'एकूण उधारी',
  cashCollected: 'आज तुम्ही घेतलेली रोख',
  teamCashCollected: 'आजची रोख',
  holiday: 'सुट्टी',
  dormancy: {
    notice: 'बिले थांबली आहेत. {{date}} नंतर काय दिले?',
    open: 'सांगा',
    memberNotice: 'फेरी बरेच दिवस बंद होती. त्या दिवसांत काय दिले ते मालक सांगेपर्यंत बिले होणार नाहीत.',
    title: 'मधल्या दिवसांचा हिशोब',
    explanation:
      '{{date}} नंतर {{dayCount}} दिवसांहून जास्त काळ कोणीही फेरी इंटरनेटसह उघडली नाही, म्हणून डिलिव्हरी मोजणे थांबवले.',
    question: 'त्या दिवसांत काय झाले?',
    answers: { delivered: 'नेहमीप्रमाणे दिले', stopped: 'देणे बंद होते' },
    stoppedFromDate: 'या तारखेपासून काही दिले नाही',
    results: {
      delivered:
        'हे दिवस इतर दिवसांसारखेच मोजले जातील. जिथे तुम्ही स्वतः नोंद करता, तिथे बिलाआधी “उरलेल्या सर्वांना दिले” दाबा.',
      stopped:
        'या तारखेपासून कालपर्यंत सुट्टी लागेल, आणि फक्त स्वतः नोंदवलेल्या डिलिव्हरीचे बिल होईल. आजपासून डिलिव्हरी पुन्हा सुरू होईल.',
    },
  },
  billsReady: {
    message_one: '{{month}} चे {{count}} बिल तपासायला तयार आहे.',
    message_other: '{{month}} ची {{count}} बिले तपासायला तयार आहेत.',
    open: 'तपासा',
  },
  unmarkedDays: {
    message: 'नोंद राहिली आहे: {{dates}}',
    more_one: '{{dates}} आणि आधीचा {{count}} दिवस',
    more_other: '{{dates}} आणि आधीचे {{count}} दिवस',
    open: '{{date}} उघडा',
  },
  stopCount_one: '{{count}} घर',
  stopCount_other: '{{count}} घरे',
  statusCounts: {
    pending: '{{stopCount}} बाकी',
    delivered: '{{stopCount}} दिले',
    skipped: '{{stopCount}} खाडा',
  },
  noRouteTitle: 'तुम्हाला अजून लाइन दिलेली नाही',
  noRouteMessage: 'मालकांना लाइन द्यायला सांगा, मग स्क्रीन खाली ओढा.',
  openTomorrow: 'उद्याचे बदल',
  tomorrowPickList: 'उद्याची माल यादी',
  recordPayment: 'पैसे जमा करा',
  setup: {
    title: 'तुमची फेरी सुरू करा',
    askOwner: 'हे काम मालक करतील',
    product: {
      title: 'माल जोडा',
      hint: 'तुम्ही काय देता आणि त्याचा दर',
    },
    route: {
      title: 'लाइन जोडा',
      hint: 'एका फेरीत होणारा भाग',
    },
    customer: {
      title: 'ग्राहक जोडा',
      hint: 'कोण घेते आणि कोणत्या दिवशी',
    },
  },
  lowStock: {
    title: 'स्टॉक कमी: {{summary}}',
    left: '{{quantity}} शिल्लक',
    negative: 'शून्याखाली: {{quantity}}',
    dismiss: 'आजपुरते लपवा',
    productCount: '{{productCount}} वस्तू',
    view: 'पाहा',
    openStock: 'स्टॉक उघडा',
  },
  notifications: {
    channelName: 'लाइन आणि स्टॉकच्या सूचना',
    offer: 'आजच्या लाइनमध्ये बदल झाल्यावर किंवा स्टॉक कमी झाल्यावर सूचना मिळवा.',
    offerRound: 'आजच्या लाइनमध्ये बदल झाल्यावर सूचना मिळवा.',
    turnOn: 'सुरू करा',
    denied: 'सूचना बंद आहेत. कमी स्टॉक या स्क्रीनवर दिसत राहील.',
    deniedRound: 'सूचना बंद आहेत. बदल लाइनमध्ये दिसत राहतील.',
    openSettings: 'फोनची सेटिंग उघडा',
  },
};
