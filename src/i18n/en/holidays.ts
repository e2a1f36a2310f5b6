export const holidays = {
  title: 'Holidays',
  addHoliday: 'Add holiday',
  deleteHoliday: 'Delete holiday',
  notice: 'Holiday {{dates}}',
  deleteMessage: 'Deliveries will be due again on {{dates}}.',
  emptyTitle: 'No holidays',
  emptyMessage: 'Add a day when you do not deliver. Nothing is due or billed for it.',
  allRoutes: 'All routes',
  allProducts: 'All products',
  oneDay: 'One day only',
  noteExample: 'Diwali',
};
