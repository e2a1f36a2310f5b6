import type { deliveries as source } from '../en/deliveries';

export const deliveries: typeof source = {
  order: 'अलग ऑर्डर',
  orderAdded: 'ऑर्डर जुड़ गया',
  alreadyDelivered: 'दे दिया है',
  cancelled: 'रद्द',
  nothingDue: 'इस दिन कोई डिलीवरी नहीं है।',
  lockedTitle: 'इस दिन का बिल पक्का हो चुका है',
  lockedAdjust: 'इसे बदला नहीं जा सकता। हिसाब ठीक करने के लिए सुधार जोड़ें।',
  lockedAskOwner: 'इसे बदला नहीं जा सकता। मालिक से सुधार जोड़ने को कहें।',
  addAdjustment: 'सुधार जोड़ें',
  basket: {
    title: 'और सामान दें',
    search: 'सामान खोजें',
    add: '{{name}} जोड़ें',
    typeQuantity: '{{quantity}}, मात्रा लिखें',
    typeQuantityOrRate: '{{quantity}}, मात्रा या भाव लिखें',
    rate: 'इस बार का भाव',
    includeStop: 'रोज़ के सामान के साथ',
    total: 'कुल',
    onAccount: 'खाते में',
    noProducts: 'कोई सामान नहीं मिला।',
    moreProducts: 'बाकी सामान के लिए खोजें।',
    sold: 'खाते में जुड़ गया',
    paid: '{{amount}} जमा हुए',
  },
  paidSale: {
    title: 'इस बिक्री के पैसे मिल चुके हैं',
    payment: '{{amount}} जमा: {{mode}}',
    message: 'सामान बदलने पर भी पैसे ग्राहक के खाते में जमा रहेंगे। पैसे लौटा दिए हों तो वह जमा रद्द करवाएँ।',
    confirm: 'बिक्री हटाएँ, जमा रहने दें',
  },
};
