export const pickList = {
  title: 'Pick-list',
  allRoutes: 'All routes',
  leftToDeliver: '{{quantity}} left to deliver',
  skipped: 'Skipped, not in the totals',
  emptyTitle: 'Nothing to load',
  emptyMessage: 'No delivery is due on this day. Choose another date.',
  shareFailed: 'The list could not be shared. Try again.',
};
