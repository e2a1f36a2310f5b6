export const dues = {
  title: 'Dues',
  total: 'Total due',
  customerCount: 'Customers',
  sort: 'Order',
  sortOrders: {
    amount: 'Largest first',
    age: 'Oldest first',
  },
  sinceToday: 'Due since today',
  age_one: 'Due for {{count}} day',
  age_other: 'Due for {{count}} days',
  remind: 'Remind {{name}}',
  reminderMessage:
    'A gentle reminder: *{{amount}}* is due. Please ignore this if you have already paid.',
  emptyTitle: 'Nobody owes you anything',
  emptyMessage: 'Customers with an unpaid final bill appear here.',
};
