import type { deliveries as source } from '../en/deliveries';

export const deliveries: typeof source = {
  order: 'वेगळी ऑर्डर',
  orderAdded: 'ऑर्डर जोडली',
  alreadyDelivered: 'आधीच दिले आहे',
  cancelled: 'रद्द',
  nothingDue: 'या दिवशी डिलिव्हरी नाही.',
  lockedTitle: 'या दिवसाचे बिल पक्के झाले आहे',
  lockedAdjust: 'यात बदल करता येत नाही. हिशोब बरोबर करण्यासाठी दुरुस्ती जोडा.',
  lockedAskOwner: 'यात बदल करता येत नाही. मालकांना दुरुस्ती जोडायला सांगा.',
  addAdjustment: 'दुरुस्ती जोडा',
  basket: {
    title: 'आणखी माल द्या',
    search: 'माल शोधा',
    add: '{{name}} जोडा',
    typeQuantity: '{{quantity}}, प्रमाण लिहा',
    typeQuantityOrRate: '{{quantity}}, प्रमाण किंवा दर लिहा',
    rate: 'या वेळचा दर',
    includeStop: 'रोजच्या रतिबासह',
    total: 'एकूण',
    onAccount: 'खात्यावर',
    noProducts: 'माल सापडला नाही.',
    moreProducts: 'बाकीचा माल शोधून जोडा.',
    sold: 'खात्यावर लिहिले',
    paid: '{{amount}} जमा झाले',
  },
  paidSale: {
    title: 'या विक्रीचे पैसे मिळाले आहेत',
    unknownTitle: 'या विक्रीचे पैसे मिळालेले असू शकतात',
    payment: '{{amount}} जमा: {{mode}}',
    message:
      'माल बदलला तरी पैसे ग्राहकाच्या खात्यात जमा राहतील. पैसे परत दिले असतील तर ती जमा रद्द करून घ्या.',
    keep: 'विक्री राहू द्या',
    confirm: 'विक्री रद्द करा, जमा राहू द्या',
  },
};
