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
};
