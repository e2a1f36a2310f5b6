export const deliveries = {
  order: 'One-off order',
  orderAdded: 'Order added',
  alreadyDelivered: 'Already delivered',
  cancelled: 'Cancelled',
  nothingDue: 'No delivery on this day.',
  lockedTitle: 'This day is on a final bill',
  lockedAdjust: 'It cannot be changed. Add an adjustment to correct the account.',
  lockedAskOwner: 'It cannot be changed. Ask the owner to add an adjustment.',
  addAdjustment: 'Add adjustment',
};
