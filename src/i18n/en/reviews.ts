export const reviews = {
  title: 'Needs review',
  open: 'Review',
  pendingCount_one: '{{count}} entry needs your review.',
  pendingCount_other: '{{count}} entries need your review.',
  explanation: 'These are not in your books until you accept them.',
  reasons: {
    PERIOD_LOCKED: 'From {{name}}. It arrived after the bill was final.',
    ROUTE_NOT_ASSIGNED: 'From {{name}}, who no longer has this route.',
    MEMBER_REMOVED: 'From {{name}}, who was removed from the team.',
  },
  collected: 'Collected ({{mode}})',
  duesChange: {
    increase: 'Adds to the dues',
    decrease: 'Reduces the dues',
  },
  billChange: {
    increase: 'Adds to the next bill',
    decrease: 'Reduces the next bill',
  },
  actions: {
    accept: 'Accept',
    dismiss: 'Dismiss',
  },
  results: {
    accept: 'Accepted',
    dismiss: 'Dismissed',
  },
  emptyTitle: 'Nothing to review',
  emptyMessage:
    'Deliveries and cash that arrive late, or from someone who left a route, wait here.',
};
