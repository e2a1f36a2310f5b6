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
};
