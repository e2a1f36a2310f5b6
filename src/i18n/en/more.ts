export const more = {
  title: 'More',
  deliverySection: 'Deliveries',
  moneySection: 'Money',
  costSection: 'Goods and expenses',
  businessSection: 'Business',
  cashCollected: 'Cash collected',
};
