// There are no foreign keys: a pull can deliver a row before the row that it refers to.
export const INITIAL_SCHEMA = `
CREATE TABLE businesses (
  id TEXT PRIMARY KEY, name TEXT NOT NULL, language TEXT NOT NULL, gstin TEXT, address TEXT,
  phone TEXT, upiId TEXT, invoicePrefix TEXT NOT NULL, monthlyChargePaise INTEGER
) STRICT;

CREATE TABLE members (
  id TEXT PRIMARY KEY, businessId TEXT NOT NULL, name TEXT, phone TEXT NOT NULL,
  role TEXT NOT NULL, perms TEXT NOT NULL, routeIds TEXT NOT NULL, status TEXT NOT NULL
) STRICT;

CREATE TABLE routes (
  id TEXT PRIMARY KEY, name TEXT NOT NULL, assigneeMemberId TEXT, assumeDelivered INTEGER NOT NULL
) STRICT;

CREATE TABLE products (
  id TEXT PRIMARY KEY, name TEXT NOT NULL, category TEXT NOT NULL, unit TEXT NOT NULL,
  packSize REAL NOT NULL, quantityStep REAL NOT NULL, returnableType TEXT NOT NULL,
  lowStockThreshold REAL NOT NULL, tracksStock INTEGER NOT NULL, stockBalance REAL NOT NULL,
  hsnCode TEXT, gstRatePercent REAL NOT NULL, active INTEGER NOT NULL
) STRICT;

CREATE TABLE customers (
  id TEXT PRIMARY KEY, name TEXT NOT NULL, phone TEXT, addressLine TEXT NOT NULL, landmark TEXT,
  routeId TEXT, sequence INTEGER NOT NULL, notes TEXT, language TEXT, gstin TEXT,
  monthlyChargePaise INTEGER, active INTEGER NOT NULL, balancePaise INTEGER, depositPaise INTEGER,
  bottleCount INTEGER NOT NULL, canCount INTEGER NOT NULL, crateCount INTEGER NOT NULL,
  lockedThroughDates TEXT NOT NULL, routeJoinedDate TEXT
) STRICT;
CREATE INDEX customersByRoute ON customers (routeId, sequence);

CREATE TABLE priceVersions (
  id TEXT PRIMARY KEY, productId TEXT NOT NULL, customerId TEXT, effectiveFrom TEXT NOT NULL,
  pricePaise INTEGER, weekdayPricesPaise TEXT
) STRICT;
CREATE INDEX priceVersionsByCustomer ON priceVersions (customerId);
CREATE INDEX priceVersionsByProduct ON priceVersions (productId);

CREATE TABLE subscriptions (
  id TEXT PRIMARY KEY, customerId TEXT NOT NULL, productId TEXT NOT NULL, quantity REAL NOT NULL,
  pattern TEXT NOT NULL, weekdays TEXT, customDates TEXT, shift TEXT NOT NULL,
  startDate TEXT NOT NULL, endDate TEXT
) STRICT;
CREATE INDEX subscriptionsByCustomer ON subscriptions (customerId);

CREATE TABLE subscriptionVersions (
  id TEXT PRIMARY KEY, subscriptionId TEXT NOT NULL, quantity REAL NOT NULL,
  effectiveFrom TEXT NOT NULL
) STRICT;
CREATE INDEX subscriptionVersionsBySubscription ON subscriptionVersions (subscriptionId);

CREATE TABLE pauses (
  id TEXT PRIMARY KEY, subscriptionId TEXT NOT NULL, fromDate TEXT NOT NULL, toDate TEXT
) STRICT;
CREATE INDEX pausesBySubscription ON pauses (subscriptionId);

CREATE TABLE holidays (
  id TEXT PRIMARY KEY, fromDate TEXT NOT NULL, toDate TEXT NOT NULL, routeId TEXT, productId TEXT,
  note TEXT
) STRICT;

CREATE TABLE deliveries (
  id TEXT PRIMARY KEY, customerId TEXT NOT NULL, productId TEXT NOT NULL, subscriptionId TEXT,
  date TEXT NOT NULL, shift TEXT NOT NULL, expectedQty REAL NOT NULL, extraQty REAL NOT NULL,
  deliveredQty REAL NOT NULL, status TEXT NOT NULL, skipReason TEXT, unitPricePaise INTEGER,
  markSource TEXT, markedBy TEXT, markedAt TEXT
) STRICT;
CREATE INDEX deliveriesByDate ON deliveries (date, customerId);
CREATE INDEX deliveriesByCustomer ON deliveries (customerId, date);

CREATE TABLE payments (
  id TEXT PRIMARY KEY, customerId TEXT NOT NULL, amountPaise INTEGER NOT NULL, mode TEXT NOT NULL,
  date TEXT NOT NULL, reference TEXT, recordedBy TEXT NOT NULL, reversalReason TEXT,
  createdAt TEXT NOT NULL
) STRICT;
CREATE INDEX paymentsByDate ON payments (date);

CREATE TABLE returnableTxns (
  id TEXT PRIMARY KEY, customerId TEXT NOT NULL, type TEXT NOT NULL, issued INTEGER NOT NULL,
  returned INTEGER NOT NULL, lost INTEGER NOT NULL, date TEXT NOT NULL, createdAt TEXT NOT NULL
) STRICT;
CREATE INDEX returnableTxnsByDate ON returnableTxns (date);
CREATE INDEX returnableTxnsByCustomer ON returnableTxns (customerId);

CREATE TABLE stockMovements (
  id TEXT PRIMARY KEY, productId TEXT NOT NULL, type TEXT NOT NULL, qty REAL NOT NULL,
  date TEXT NOT NULL, note TEXT, createdAt TEXT NOT NULL
) STRICT;
CREATE INDEX stockMovementsByDate ON stockMovements (date);

CREATE TABLE alerts (
  id TEXT PRIMARY KEY, productId TEXT NOT NULL, kind TEXT NOT NULL, date TEXT NOT NULL,
  readBy TEXT NOT NULL
) STRICT;

CREATE TABLE outbox (
  sequence INTEGER PRIMARY KEY,
  clientId TEXT NOT NULL UNIQUE,
  entity TEXT NOT NULL,
  payload TEXT NOT NULL,
  state TEXT NOT NULL DEFAULT 'queued' CHECK (state IN ('queued', 'acknowledged', 'rejected')),
  attempts INTEGER NOT NULL DEFAULT 0,
  lastError TEXT,
  createdAt TEXT NOT NULL
) STRICT;
CREATE INDEX outboxByState ON outbox (state);

CREATE TABLE outboxEffects (
  sequence INTEGER PRIMARY KEY, clientId TEXT NOT NULL, tableName TEXT NOT NULL,
  id TEXT NOT NULL, effect TEXT NOT NULL
) STRICT;
CREATE INDEX outboxEffectsByItem ON outboxEffects (clientId);
CREATE INDEX outboxEffectsByRow ON outboxEffects (tableName, id);

-- The server's copy of each row that has effects: its JSON, or NULL if the server has no such row.
CREATE TABLE serverRows (
  tableName TEXT NOT NULL, id TEXT NOT NULL, content TEXT, PRIMARY KEY (tableName, id)
) STRICT;

-- During a full sync, the stored rows that the server has not sent again yet.
CREATE TABLE staleRows (
  tableName TEXT NOT NULL, id TEXT NOT NULL, PRIMARY KEY (tableName, id)
) STRICT, WITHOUT ROWID;

CREATE TABLE syncState (cursor TEXT, lastSyncedAt TEXT) STRICT;
INSERT INTO syncState DEFAULT VALUES;
`;
