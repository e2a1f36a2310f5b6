export const tomorrow = {
  search: 'Name or flat',
  otherDate: 'Other date',
  none: 'None',
  notDue: 'Not due on this day',
  noSubscription: 'No subscription on this day.',
  alreadyMarked: 'Already marked on the round',
  changeCount_one: '{{count}} change',
  changeCount_other: '{{count}} changes',
  emptyTitle: 'No changes for this day',
  emptyMessage:
    'Type a name or flat, then tap None, − or +. It is saved at once, for this day only.',
  moreMatches: '{{omittedCount}} more. Type more of the name or flat.',
  removePauseMessage: 'The pause on {{product}} is longer than one day. All of it will be removed.',
};
