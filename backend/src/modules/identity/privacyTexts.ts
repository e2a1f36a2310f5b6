import type { Language } from '../../domain/enums.ts';

interface PrivacyTexts {
  title: string;
  formatIntroduction: (operatorName: string) => string;
  sections: { heading: string; points: string[] }[];
  contactHeading: string;
}

export const PRIVACY_TEXTS: Record<Language, PrivacyTexts> = {
  en: {
    title: 'Privacy policy',
    formatIntroduction: (operatorName) =>
      `Pheri keeps the deliveries and accounts of milk, water and newspaper vendors. ${operatorName} runs this service.`,
    sections: [
      {
        heading: 'What Pheri stores',
        points: [
          'To sign you in: your mobile number, your language, and each signed-in phone’s name, dates of use and notification token.',
          'To keep your books: what your business enters or imports. This covers its details and team, customers’ names, numbers and addresses, deliveries, bills, payments and stock.',
          'From a customer’s own page: their requests, the payments that they report, and the last day on which they opened it. The page sets no cookie and loads nothing from other sites.',
          'To stop misuse: the internet address that asked for a sign-in code, for about a day.',
          'Pheri does not read your location or contacts, and shows no advertisements.',
        ],
      },
      {
        heading: 'Who can see it',
        points: [
          'Your team, as far as the owner allows. Their phones keep a copy, so that they work without signal. The owner also sees each member’s signed-in phones.',
          'Anyone who has a bill, file or link that your business shared.',
          'Anyone who has a customer’s link sees that customer’s name, deliveries, bills and payments. The vendor can replace the link. It ends 90 days after the account is closed and settled.',
          'The operator named below, whose server stores it.',
          'The mail and SMS providers get your number and sign-in code. Notifications pass through Google or Apple.',
          'If crash reports are on, Sentry gets the type and place of the error, the app and system versions and the phone model. It gets no names or numbers.',
        ],
      },
      {
        heading: 'Keeping and deleting',
        points: [
          'A business’s records stay until its owner deletes it. The owner can export them first.',
          'A deleted customer’s details stay on the server for 90 days, in case a phone still has to send a delivery or payment for them. Then they are erased.',
          'Deleting your account removes your number and signs out all your phones. What you recorded for someone else’s business stays there, under the name that its owner gave you.',
          'A phone erases its copy when Pheri next connects from it. The operator’s backups hold deleted data until they are replaced.',
          'If you are a vendor’s customer, ask that vendor to correct your details, or write to the contact below.',
        ],
      },
    ],
    contactHeading: 'Questions and complaints',
  },
  hi: {
    title: 'गोपनीयता नीति',
    formatIntroduction: (operatorName) =>
      `फेरी दूध, पानी और अख़बार विक्रेताओं की डिलीवरी और हिसाब रखता है। इस सेवा के संचालक ${operatorName} हैं।`,
    sections: [
      {
        heading: 'फेरी क्या रखता है',
        points: [
          'साइन इन के लिए: आपका मोबाइल नंबर, आपकी भाषा, और साइन इन किए हर फ़ोन का नाम, इस्तेमाल की तारीख़ें और नोटिफ़िकेशन टोकन।',
          'हिसाब रखने के लिए: जो आपका व्यापार दर्ज या इम्पोर्ट करता है। इसमें व्यापार और टीम की जानकारी, ग्राहकों के नाम, नंबर और पते, डिलीवरी, बिल, भुगतान और स्टॉक आते हैं।',
          'ग्राहक के अपने पेज से: उनके अनुरोध, उनके बताए भुगतान, और पेज आख़िरी बार किस दिन खोला। यह पेज कोई कुकी नहीं रखता और दूसरी साइट से कुछ नहीं मँगाता।',
          'दुरुपयोग रोकने के लिए: जिस इंटरनेट पते से कोड माँगा गया, लगभग एक दिन तक।',
          'फेरी आपकी लोकेशन या संपर्क नहीं पढ़ता और विज्ञापन नहीं दिखाता।',
        ],
      },
      {
        heading: 'इसे कौन देख सकता है',
        points: [
          'आपकी टीम, जितनी मालिक अनुमति दे। बिना नेटवर्क काम करने के लिए उनके फ़ोन में एक कॉपी रहती है। मालिक को हर सदस्य के साइन इन किए फ़ोन भी दिखते हैं।',
          'जिसके पास आपके व्यापार का भेजा बिल, फ़ाइल या लिंक हो।',
          'जिसके पास किसी ग्राहक का लिंक हो, उसे उस ग्राहक का नाम, डिलीवरी, बिल और भुगतान दिखते हैं। विक्रेता लिंक बदल सकते हैं। खाता बंद होने और हिसाब चुकता होने के 90 दिन बाद लिंक बंद हो जाता है।',
          'नीचे लिखे संचालक, जिनके सर्वर पर यह जानकारी रहती है।',
          'ईमेल और SMS सेवा को आपका नंबर और कोड मिलता है। नोटिफ़िकेशन Google या Apple से होकर आते हैं।',
          'क्रैश रिपोर्ट चालू हो तो Sentry को गड़बड़ी का प्रकार और जगह, ऐप और सिस्टम का वर्ज़न और फ़ोन का मॉडल मिलता है। कोई नाम या नंबर नहीं मिलता।',
        ],
      },
      {
        heading: 'रखना और हटाना',
        points: [
          'व्यापार का रिकॉर्ड तब तक रहता है जब तक मालिक उसे न हटाए। मालिक पहले उसे एक्सपोर्ट कर सकते हैं।',
          'मिटाए गए ग्राहक की जानकारी 90 दिन सर्वर पर रहती है, क्योंकि किसी फ़ोन से उनकी डिलीवरी या भुगतान आना बाकी हो सकता है। उसके बाद वह मिट जाती है।',
          'खाता हटाने पर आपका नंबर हट जाता है और आपके सभी फ़ोन साइन आउट हो जाते हैं। किसी और के व्यापार में आपकी की हुई एंट्री वहीं रहती है, उस नाम से जो मालिक ने आपके लिए लिखा था।',
          'फ़ोन पर फेरी अगली बार इंटरनेट से जुड़ते ही अपनी कॉपी मिटा देता है। संचालक के बैकअप में हटाई गई जानकारी बैकअप बदले जाने तक रहती है।',
          'अगर आप किसी विक्रेता के ग्राहक हैं, तो अपनी जानकारी सुधारने के लिए उनसे कहें या नीचे दिए पते पर लिखें।',
        ],
      },
    ],
    contactHeading: 'सवाल और शिकायतें',
  },
  mr: {
    title: 'गोपनीयता धोरण',
    formatIntroduction: (operatorName) =>
      `फेरी ॲप दूध, पाणी आणि पेपर विक्रेत्यांची डिलिव्हरी आणि हिशोब ठेवते. या सेवेचे संचालक ${operatorName} आहेत.`,
    sections: [
      {
        heading: 'फेरी काय साठवते',
        points: [
          'साइन इनसाठी: तुमचा मोबाइल नंबर, तुमची भाषा, आणि साइन इन केलेल्या प्रत्येक फोनचे नाव, वापराच्या तारखा आणि नोटिफिकेशन टोकन.',
          'हिशोबासाठी: तुमचा व्यवसाय जे नोंदवतो किंवा इम्पोर्ट करतो ते. यात व्यवसायाची आणि टीमची माहिती, ग्राहकांची नावे, नंबर आणि पत्ते, डिलिव्हरी, बिले, पेमेंट आणि स्टॉक येतात.',
          'ग्राहकाच्या स्वतःच्या पानावरून: त्यांच्या विनंत्या, त्यांनी कळवलेली पेमेंट, आणि पान शेवटचे कोणत्या दिवशी उघडले. हे पान कुकी ठेवत नाही आणि दुसऱ्या साइटवरून काहीही घेत नाही.',
          'गैरवापर रोखण्यासाठी: ज्या इंटरनेट पत्त्यावरून कोड मागवला तो पत्ता, साधारण एक दिवस.',
          'फेरी तुमचे लोकेशन किंवा संपर्क वाचत नाही आणि जाहिराती दाखवत नाही.',
        ],
      },
      {
        heading: 'हे कोण पाहू शकते',
        points: [
          'तुमची टीम, मालक परवानगी देतील तेवढे. नेटवर्कशिवाय काम चालावे म्हणून त्यांच्या फोनमध्ये एक प्रत राहते. मालकांना प्रत्येक सदस्याचे साइन इन केलेले फोनही दिसतात.',
          'ज्यांच्याकडे तुमच्या व्यवसायाने पाठवलेले बिल, फाइल किंवा लिंक आहे ते.',
          'ज्यांच्याकडे एखाद्या ग्राहकाची लिंक आहे त्यांना त्या ग्राहकाचे नाव, डिलिव्हरी, बिले आणि पेमेंट दिसतात. विक्रेते लिंक बदलू शकतात. खाते बंद होऊन हिशोब चुकता झाल्यावर 90 दिवसांनी लिंक बंद होते.',
          'खाली दिलेले संचालक, ज्यांच्या सर्व्हरवर ही माहिती राहते.',
          'ईमेल आणि SMS सेवेला तुमचा नंबर आणि कोड मिळतो. नोटिफिकेशन Google किंवा Apple मार्फत येतात.',
          'क्रॅश रिपोर्ट चालू असतील तर Sentry ला बिघाडाचा प्रकार आणि जागा, ॲप आणि सिस्टमची आवृत्ती आणि फोनचे मॉडेल मिळते. कोणतेही नाव किंवा नंबर मिळत नाही.',
        ],
      },
      {
        heading: 'ठेवणे आणि हटवणे',
        points: [
          'मालक व्यवसाय हटवेपर्यंत त्याच्या नोंदी राहतात. मालक त्या आधी एक्सपोर्ट करू शकतात.',
          'हटवलेल्या ग्राहकाची माहिती 90 दिवस सर्व्हरवर राहते, कारण एखाद्या फोनवरून त्यांची डिलिव्हरी किंवा पैशांची नोंद येणे बाकी असू शकते. त्यानंतर ती पुसली जाते.',
          'खाते हटवल्यावर तुमचा नंबर काढला जातो आणि तुमचे सर्व फोन साइन आउट होतात. दुसऱ्याच्या व्यवसायात तुम्ही केलेल्या नोंदी, मालकांनी तुमच्यासाठी लिहिलेल्या नावाने, तिथेच राहतात.',
          'फोनवर फेरी पुढच्या वेळी इंटरनेटला जोडले की त्यातील प्रत पुसली जाते. संचालकांच्या बॅकअपमध्ये हटवलेली माहिती बॅकअप बदलेपर्यंत राहते.',
          'तुम्ही एखाद्या विक्रेत्याचे ग्राहक असाल, तर तुमची माहिती दुरुस्त करायला त्यांना सांगा किंवा खालील पत्त्यावर लिहा.',
        ],
      },
    ],
    contactHeading: 'प्रश्न आणि तक्रारी',
  },
};
