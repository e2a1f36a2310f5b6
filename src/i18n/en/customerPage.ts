export const customerPage = {
  link: {
    title: 'Customer’s page',
    description:
      'One link shows this customer their deliveries, bills and payments, with no app to install. Bills, receipts and reminders carry it too.',
    opened: 'Last opened on {{date}}',
    notOpened: 'This link has not been opened yet.',
    notSynced: 'The link appears once this phone has synced.',
    send: 'Send link',
    replace: 'Replace link',
    replaceTitle: 'Replace the link?',
    replaceMessage: 'The old link stops working at once. Send the new one to the customer.',
  },
  messages: {
    link: 'Your deliveries, bills and payments:',
    keepLink: 'Keep this link. It is only for you, and always up to date.',
    broadcast:
      'Namaste. Your bill for {{month}} is ready. To see it and pay, open the link that we sent you earlier.',
  },
  queue: {
    status: 'Sees it on their own page',
    omitted_one: '{{count}} customer uses their own page, and is left out of this queue.',
    omitted_other: '{{count}} customers use their own page, and are left out of this queue.',
    broadcast: 'Message for a broadcast list',
  },
  requests: {
    count_one: '{{count}} customer request',
    count_other: '{{count}} customer requests',
    open: 'Answer',
    accept: 'Accept',
    acceptAll: 'Accept all',
    decline: 'Decline',
    accepted: 'Accepted',
    declined: 'Declined',
    expired_one: '{{count}} request can no longer be applied. Nothing was changed for it.',
    expired_other: '{{count}} requests can no longer be applied. Nothing was changed for them.',
    unanswered: 'Asked, not answered: {{request}}',
    markRestWarning:
      'A day on which a customer asked for no delivery stays unmarked until the request is answered.',
    billingWarning_one:
      '{{count}} customer request is not answered. Your answer may change the bill.',
    billingWarning_other:
      '{{count}} customer requests are not answered. Your answers may change the bills.',
    actions: {
      pause: 'No {{product}}',
      quantity: '{{quantity}} {{product}} in all',
      order: '{{quantity}} {{product}} extra',
    },
  },
  settings: {
    title: 'Customer requests',
    mode: 'Changes asked for on a customer’s page',
    modes: { off: 'Off', ask: 'Ask me', automatic: 'Accept automatically' },
    cutoff: 'Cut-off time',
    cutoffHint: 'After this time, a change for tomorrow needs your yes.',
  },
};
