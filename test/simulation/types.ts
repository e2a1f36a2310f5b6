import type { OutboxItem } from '../../src/db/outbox';
import type { Runtime, RuntimeDevice } from '../../src/services/session/runtime';
import type { SqlStorage } from '../support/sqlStorage';
import type { Backend } from './backend';
import type { Model } from './model/state';
import type { Random } from './random';

/** Does to the model what a person meant by an action. */
export type Intent = (model: Model) => unknown;

export interface Phone {
  name: string;
  number: string;
  device: RuntimeDevice;
  sqlStorage: SqlStorage;
  runtime: Runtime;
  isOnline: boolean;
  clockSkewMs: number;
  /** Every item that this phone has queued, by `clientId`. */
  writes: Map<string, OutboxItem>;
  /** The items that no longer need to be listed in Sync issues. */
  resolvedClientIds: Set<string>;
}

/** The state of one seed: one business on three phones. */
export interface Simulation {
  backend: Backend;
  random: Random;
  /** The server's clock, in epoch milliseconds. */
  now: number;
  /** True from the start of a day until the server has generated its lines. */
  isMidnightJobDue: boolean;
  wasRestored: boolean;
  model: Model;
  /** The intent of each outbox item that is not in the books yet, by `clientId`. */
  intents: Map<string, Intent>;
  /** The intents that were applied since the last backup, by `clientId`. */
  appliedIntents: Map<string, Intent>;
  /** The replayed items that the server held back, and may apply without another request. */
  heldItems: { clientId: string; entity: string; replayVersion: number }[];
  /** The true time of each mark, by its id. The model names a mark by its time. */
  markTimes: Map<string, number>;
  /** The items that a phone no longer retains, whose results the server has deleted. */
  confirmedClientIds: Set<string>;
  acceptedDisputeIds: Set<string>;
  voidedInvoiceIds: Set<string>;
  businessId: string;
  ownerMemberId: string;
  /** The first phone is the owner's. */
  phones: Phone[];
  hasFaults: boolean;
  /** Requests that timed out on their phone and have yet to reach the server. */
  delayedRequests: (() => Promise<unknown>)[];
  /** Runs between a request and its response. */
  runConcurrentStep(phone: Phone): Promise<void>;
  /** Appends to the trace, and counts `event` in the run's summary. */
  recordEvent(event: string, detail?: string): void;
  violations: string[];
}
