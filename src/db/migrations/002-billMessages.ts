import type { Migration } from './migration';

export const ADD_BILL_MESSAGES: Migration = {
  sql: `CREATE TABLE billMessages (
    month TEXT NOT NULL,
    invoiceId TEXT NOT NULL,
    status TEXT NOT NULL,
    PRIMARY KEY (month, invoiceId)
  )`,
};
