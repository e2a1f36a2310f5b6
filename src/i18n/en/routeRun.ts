export const routeRun = {
  progress: 'Progress',
  markedCount: '{{markedCount}} of {{total}} marked',
  search: 'Search stops',
  filter: 'Show',
  noMatchHint: 'Change the search or the filter.',
  noStops: 'No stops on this day',
  noStopsHint: 'A customer appears here when a subscription is due or they place an order.',
  extra: '+Extra',
  held: 'Holds {{containers}}',
  skipTitle: 'Why was it skipped?',
  swipe: {
    containers: 'Empties',
    cash: 'Cash',
  },
  collectCash: 'Collect cash',
  cashSaved: '{{amount}} collected',
  showUpiQr: 'Show UPI QR',
  editDelivery: 'Give more or less',
  openCustomer: 'Customer details',
  orderCustomer: 'Whose order?',
  markRest: 'Mark the rest delivered',
  markRestMessage_one:
    '{{count}} pending stop will be marked delivered. Skipped stops stay as they are.',
  markRestMessage_other:
    '{{count}} pending stops will be marked delivered. Skipped stops stay as they are.',
  markRestConfirm: 'Mark delivered',
  assumedHint: 'Unmarked stops count as delivered when the day ends.',
};
