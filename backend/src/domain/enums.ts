export const LANGUAGES = ['en', 'hi', 'mr'] as const;
export type Language = (typeof LANGUAGES)[number];

export const ROLES = ['owner', 'manager', 'staff'] as const;
export type MemberRole = (typeof ROLES)[number];

export const MEMBER_STATUSES = ['invited', 'active', 'removed'] as const;
export type MemberStatus = (typeof MEMBER_STATUSES)[number];

export const UNITS = ['L', 'ml', 'kg', 'g', 'piece', 'pack'] as const;
export type Unit = (typeof UNITS)[number];

export const CONTAINER_TYPES = ['bottle', 'can', 'crate'] as const;
export type ContainerType = (typeof CONTAINER_TYPES)[number];

export const RETURNABLE_TYPES = ['none', ...CONTAINER_TYPES] as const;
export type ReturnableType = (typeof RETURNABLE_TYPES)[number];

/** `issue` is due on the dates of its product's issues. */
export const PATTERNS = [
  'daily',
  'alternate',
  'weekdays',
  'custom',
  'interval',
  'monthly',
  'issue',
] as const;
export type Pattern = (typeof PATTERNS)[number];

export const SHIFTS = ['morning', 'evening'] as const;
export type Shift = (typeof SHIFTS)[number];

export const DELIVERY_LINE_STATUSES = ['pending', 'delivered', 'skipped'] as const;
export type DeliveryLineStatus = (typeof DELIVERY_LINE_STATUSES)[number];

export const SKIP_REASONS = ['customer_away', 'refused', 'closed', 'other'] as const;
export type SkipReason = (typeof SKIP_REASONS)[number];

export const MARK_SOURCES = ['manual', 'bulk', 'assumed'] as const;
export type MarkSource = (typeof MARK_SOURCES)[number];

export const PAYMENT_MODES = ['cash', 'upi', 'bank', 'other'] as const;
export type PaymentMode = (typeof PAYMENT_MODES)[number];

export const STOCK_MOVEMENT_TYPES = [
  'inward',
  'delivered',
  'adjust',
  'returned',
  'damaged',
  'short',
] as const;
export type StockMovementType = (typeof STOCK_MOVEMENT_TYPES)[number];

export const DEPOSIT_ENTRY_KINDS = ['received', 'refunded', 'applied'] as const;
export type DepositEntryKind = (typeof DEPOSIT_ENTRY_KINDS)[number];

export const LEDGER_ENTRY_KINDS = ['invoice', 'payment', 'adjustment'] as const;
export type LedgerEntryKind = (typeof LEDGER_ENTRY_KINDS)[number];

export const INVOICE_STATUSES = ['draft', 'final', 'void'] as const;
export type InvoiceStatus = (typeof INVOICE_STATUSES)[number];

/** `cleared` has nothing to pay, although no money was paid for it. */
export const PAID_STATES = ['unpaid', 'partly_paid', 'paid', 'cleared'] as const;

export type PaidState = (typeof PAID_STATES)[number];

/** The member could once have made the write. */
export const ACCESS_LOSS_REASONS = ['MEMBER_REMOVED', 'FORBIDDEN', 'ROUTE_NOT_ASSIGNED'] as const;

/** More was taken back than the server knows of. Another phone may still hold the difference. */
export const BALANCE_REASONS = ['RETURN_EXCEEDS_HELD', 'AMOUNT_EXCEEDS_DEPOSIT'] as const;

/** The error codes of outbox items that go to Needs review. */
export const REVIEW_REASONS = [
  ...ACCESS_LOSS_REASONS,
  'PERIOD_LOCKED',
  'DELIVERY_STOPPED',
  ...BALANCE_REASONS,
  'NOT_FOUND',
] as const;
export type ReviewReason = (typeof REVIEW_REASONS)[number];

/** A conflict rejects no outbox item: both marks are stored. */
export const REVIEW_ITEM_REASONS = [...REVIEW_REASONS, 'MARK_CONFLICT'] as const;
export type ReviewItemReason = (typeof REVIEW_ITEM_REASONS)[number];

export const REVIEW_STATUSES = ['pending', 'accepted', 'dismissed'] as const;

export type ReviewStatus = (typeof REVIEW_STATUSES)[number];
