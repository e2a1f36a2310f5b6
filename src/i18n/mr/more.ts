import type { more as source } from '../en/more';

export const more: typeof source = {
  title: 'आणखी',
  deliverySection: 'डिलिव्हरी',
  moneySection: 'हिशोब',
  businessSection: 'व्यवसाय',
  cashCollected: 'जमा झालेली रोख',
};
