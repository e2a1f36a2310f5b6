import type { more as source } from '../en/more';

export const more: typeof source = {
  title: 'और',
  deliverySection: 'डिलीवरी',
  moneySection: 'हिसाब',
  costSection: 'माल और खर्च',
  businessSection: 'व्यापार',
  cashCollected: 'वसूला हुआ नकद',
};
