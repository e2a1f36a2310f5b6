export const today = {
  title: 'Today',
  pastDate: 'You are viewing an earlier day.',
  futureDate: 'You are viewing a day ahead.',
  backToToday: 'Go to today',
  pendingCollection: 'Pending collection',
  cashCollected: 'Your cash today',
  teamCashCollected: 'Cash today',
  holiday: 'Holiday',
  dormancy: {
    notice: 'Billing is on hold. What was delivered after {{date}}?',
    open: 'Answer',
    memberNotice:
      'Pheri was not used for a long time. Billing is on hold until the owner says what was delivered.',
    title: 'While you were away',
    explanation:
      'Nobody used Pheri online for over {{dayCount}} days after {{date}}, so it stopped counting deliveries.',
    question: 'What happened on your rounds?',
    answers: { delivered: 'Delivered as usual', stopped: 'Deliveries stopped' },
    stoppedFromDate: 'Nothing delivered from',
    results: {
      delivered:
        'These days count like any others. On routes that you mark by hand, use “Mark the rest delivered” before billing.',
      stopped:
        'From this date to yesterday becomes a holiday, and only what was marked by hand is billed. Deliveries start again today.',
    },
  },
  billsReady: {
    message_one: '{{count}} bill for {{month}} is ready to check.',
    message_other: '{{count}} bills for {{month}} are ready to check.',
    open: 'Check',
  },
  unmarkedDays: {
    message: 'Stops not marked on {{dates}}',
    more_one: '{{dates}} and {{count}} earlier day',
    more_other: '{{dates}} and {{count}} earlier days',
    open: 'Open {{date}}',
  },
  stopCount_one: '{{count}} stop',
  stopCount_other: '{{count}} stops',
  statusCounts: {
    pending: '{{stopCount}} pending',
    delivered: '{{stopCount}} done',
    skipped: '{{stopCount}} skipped',
  },
  noRouteTitle: 'You have no route yet',
  noRouteMessage: 'Ask the owner to give you a route, then pull down to refresh.',
  openTomorrow: 'Tomorrow',
  tomorrowPickList: "Tomorrow's pick-list",
  recordPayment: 'Record payment',
  setup: {
    title: 'Set up your round',
    askOwner: 'The owner does this step',
    product: {
      title: 'Add product',
      hint: 'What you deliver, and its price',
    },
    route: {
      title: 'Add route',
      hint: 'An area covered in one round',
    },
    customer: {
      title: 'Add customer',
      hint: 'Who takes it, and on which days',
    },
  },
  lowStock: {
    title: 'Low stock: {{summary}}',
    left: '{{quantity}} left',
    negative: 'Below zero: {{quantity}}',
    dismiss: 'Hide for today',
    productCount: '{{productCount}} products',
    view: 'View',
    openStock: 'Open Stock',
  },
  notifications: {
    channelName: 'Round and stock alerts',
    offer: "Get a notification when today's round changes or stock runs low.",
    offerRound: "Get a notification when today's round changes.",
    turnOn: 'Turn on',
    denied: 'Notifications are off. Low stock still shows on this screen.',
    deniedRound: 'Notifications are off. Changes still show on the round.',
    openSettings: 'Open phone settings',
  },
};
