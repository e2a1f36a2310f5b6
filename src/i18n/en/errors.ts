import type { AppErrorCode } from '../../api/appError';

export const errors = {
  heldContainers_one: 'Only {{containers}} is with this customer.',
  heldContainers_other: 'Only {{containers}} are with this customer.',
  openUrlFailed: 'This phone has no app that can open this.',
  noneHeld: 'This customer has none to return.',
  depositAmount: 'The deposit is only {{amount}}.',
  retryAfterMinutes_one: 'Too many tries. Try again in {{count}} minute.',
  retryAfterMinutes_other: 'Too many tries. Try again in {{count}} minutes.',
  codes: {
    OFFLINE: 'Could not connect. Check your internet and try again.',
    STORAGE_FAILED: 'Could not save on this phone. Free some space and try again.',
    UNEXPECTED: 'Something went wrong. Try again.',
    VALIDATION_FAILED: 'Some details are not valid. Check them and try again.',
    UNAUTHENTICATED: 'Sign in again to continue.',
    FORBIDDEN: 'You do not have permission for this. Ask the owner.',
    NOT_FOUND: 'This is no longer available.',
    ID_CONFLICT: 'This clashes with an earlier entry. Enter it again.',
    PAYLOAD_TOO_LARGE: 'This is too large to send.',
    RATE_LIMITED: 'Too many tries. Wait a while and try again.',
    SERVER_BUSY: 'Pheri is busy right now. Try again in a moment.',
    INTERNAL_ERROR: 'Something went wrong on our side. Try again in a moment.',
    APP_UPDATE_REQUIRED:
      'Update Pheri to sync. You can still mark rounds, and your entries stay on this phone.',
    SERVER_UPDATE_REQUIRED:
      'Pheri’s server needs an update. You can still mark rounds, and your entries stay on this phone.',
    CODE_INVALID: 'That code is wrong. Check the SMS and try again.',
    CODE_EXPIRED: 'That code has expired. Ask for a new one.',
    CODE_ATTEMPTS_EXCEEDED: 'Too many wrong codes. Ask for a new one.',
    CODE_SEND_FAILED: 'Could not send the SMS. Try again.',
    RECENT_CODE_REQUIRED: 'Not saved. This needs the code from an SMS. Try again to get one.',
    PHONE_IN_USE:
      'That number has its own Pheri account. Delete that account first, or use another number.',
    INVITATION_EXPIRED: 'This invitation has expired. Ask the owner to invite you again.',
    MEMBERSHIP_REQUIRED: 'Set up or join a business first.',
    MEMBER_REMOVED: 'The owner has removed you from this business.',
    ALREADY_MEMBER: 'This number already belongs to a business.',
    OWNER_IMMUTABLE: 'The owner cannot be changed or removed.',
    ROUTE_NOT_ASSIGNED: 'This customer is not on your route.',
    SENT_FOR_REVIEW: 'Sent to the owner',
    PERIOD_LOCKED: 'The bill for this date is final, so it cannot be changed.',
    DATE_IN_FUTURE: 'Choose today or an earlier date.',
    DATE_TOO_OLD: 'That date is more than 120 days ago. Choose a later one.',
    CUSTOMER_INACTIVE: 'This customer is inactive. Activate them first.',
    CUSTOMER_IN_USE:
      'This customer has deliveries or money on record, so cannot be deleted. Close the account instead.',
    PRODUCT_INACTIVE: 'This product is inactive. Choose another.',
    ALREADY_RECEIVED:
      'Another phone already recorded this supplier’s goods for that day. Open the supplier, and add only what is missing.',
    PRODUCT_IN_USE:
      'This product is already in use. Open it in the catalogue to change its pack or turn it off.',
    ISSUE_DELIVERED:
      'Some customers already got this issue, so its date cannot change. Mark the others on that date too.',
    PRICE_REQUIRED: 'This product needs a price.',
    RETURN_EXCEEDS_HELD: 'That is more than this customer has.',
    AMOUNT_EXCEEDS_DEPOSIT: 'That is more than the deposit.',
    PERIOD_NOT_LOCKED: 'The bill for this date is not final. Edit the delivery itself.',
    BUSINESS_DORMANT:
      'The owner must first say, on Today, what was delivered while Pheri was not in use.',
    INVOICE_NOT_FINAL: 'This needs a final bill.',
    LATER_INVOICE_EXISTS: 'Void this customer’s later bill first.',
    UNMARKED_DELIVERIES: 'Some deliveries are not marked yet. Mark them first.',
    FIGURES_CHANGED: 'The amounts have changed. Check them again.',
    CONTAINERS_HELD:
      'Some containers are still with this customer. Enter each as returned or lost.',
    DELIVERY_STOPPED: 'This delivery had been stopped or cancelled.',
    REVIEW_LIMIT_REACHED:
      'Too many of your entries are waiting for the owner. Try again after they are reviewed.',
    TEAM_UNCONFIRMED:
      'The owner must confirm the team before this phone gets updates. You can keep marking, and your entries are still sent.',
    IMPORT_IN_USE:
      'This import can no longer be undone, because its customers or products have been used or changed since.',
    PRODUCT_REPLACED: 'Someone has already added this new pack.',
    FILE_UNREADABLE: 'Could not read this file. Save it as XLSX or CSV UTF-8 and try again.',
    TOO_MANY_ROWS: 'There are too many rows. Split them into smaller parts.',
    IMPORT_HAS_ERRORS: 'Fix the problems in the file first.',
  } satisfies Record<AppErrorCode, string>,
};
