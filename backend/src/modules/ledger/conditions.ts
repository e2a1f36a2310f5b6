import { sql } from 'drizzle-orm';
import { isAnyOf } from '../../db/bulk.ts';
import { REVERSAL_REASONS } from '../../domain/ledgerEntry.ts';

// SQL conditions on a row of `ledger_entries`.

export const REVERSAL_DATE_QUERY = sql`
  select reversal.date from ledger_entries as reversal
  where reversal.customer_id = ledger_entries.customer_id
    and reversal.entry_no > ledger_entries.entry_no
    and (reversal.kind, reversal.ref_id) = (ledger_entries.kind, ledger_entries.ref_id)
    and ${isAnyOf(sql`reversal.reason`, REVERSAL_REASONS)}`;

export const isEntryReversed = sql<boolean>`exists (${REVERSAL_DATE_QUERY})`;

/** Neither reversed nor a reversal. */
export const isEntryInForce = sql`(not ${isAnyOf(sql`ledger_entries.reason`, REVERSAL_REASONS)}
  and not ${isEntryReversed})`;

/** Money that changed hands, or its reversal. Any other credit is a correction. */
export const isMoneyEntry = sql`(ledger_entries.kind = 'payment'
  or ledger_entries.reason = 'deposit_applied'
  or (ledger_entries.reason = 'opening_balance' and ledger_entries.credit_paise > 0))`;
