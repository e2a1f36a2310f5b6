import type { more as source } from '../en/more';

export const more: typeof source = {
  title: 'आणखी',
  deliverySection: 'डिलिव्हरी',
  moneySection: 'हिशोब',
  costSection: 'माल आणि खर्च',
  businessSection: 'व्यवसाय',
  cashCollected: 'जमा झालेली रोख',
};
