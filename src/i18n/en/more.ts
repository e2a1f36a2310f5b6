export const more = {
  title: 'More',
  deliverySection: 'Deliveries',
  moneySection: 'Money',
  businessSection: 'Business',
  cashCollected: 'Cash collected',
};
