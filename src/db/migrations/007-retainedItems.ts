import type { Migration } from './migration';

// SQLite cannot alter a CHECK constraint, so the outbox is copied.
export const RETAINED_ITEMS: Migration = {
  sql: `
CREATE TABLE newOutbox (
  sequence INTEGER PRIMARY KEY,
  clientId TEXT NOT NULL UNIQUE,
  entity TEXT NOT NULL,
  payload TEXT NOT NULL,
  state TEXT NOT NULL DEFAULT 'queued'
    CHECK (state IN ('queued', 'acknowledged', 'rejected', 'retained')),
  attempts INTEGER NOT NULL DEFAULT 0,
  lastError TEXT,
  createdAt TEXT NOT NULL,
  replayVersion INTEGER,
  retainedDate TEXT,
  isUpdate INTEGER NOT NULL DEFAULT FALSE,
  subjectName TEXT
) STRICT;
INSERT INTO newOutbox (sequence, clientId, entity, payload, state, attempts, lastError, createdAt)
SELECT sequence, clientId, entity, payload, state, attempts, lastError, createdAt FROM outbox;
DROP TABLE outbox;
ALTER TABLE newOutbox RENAME TO outbox;
CREATE INDEX outboxByState ON outbox (state);
CREATE INDEX outboxByRetainedDate ON outbox (state, retainedDate) WHERE state = 'retained';

ALTER TABLE syncState ADD COLUMN pulledVersion INTEGER;
ALTER TABLE syncState ADD COLUMN clockOffsetMs INTEGER NOT NULL DEFAULT 0;
ALTER TABLE syncState ADD COLUMN restoreVersion INTEGER NOT NULL DEFAULT 0;
`,
};
