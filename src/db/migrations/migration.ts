// A migration works on the shapes of its own time, so it uses no row or payload type of the app.

export type JsonObject = Record<string, unknown>;

export type StoredEffect = { table: string; id: string } & (
  | { kind: 'put'; row: JsonObject }
  | { kind: 'patch'; fields: JsonObject }
  | { kind: 'increment'; field: string; amount: number }
  | { kind: 'delete' }
);

export interface ItemContent {
  entity: string;
  payload: JsonObject;
  effects: StoredEffect[];
}

export interface StoredItem extends ItemContent {
  clientId: string;
  state: string;
  createdAt: string;
}

export interface RewriteContext {
  /** The whole outbox in order, as it was before this migration. */
  items: readonly StoredItem[];
  /** Reads the tables as they were before this migration. */
  getAll<Row>(sql: string, params?: string[]): Promise<Row[]>;
}

/**
 * While a migration runs, the synced tables hold the server's rows without any effect. The effects
 * are applied again afterwards, and a `put` effect gets the DEFAULT of each column that it lacks.
 */
export interface Migration {
  sql: string;
  /**
   * Runs before `sql`, on items of every state, and returns those that replace `item`. The first
   * keeps the `clientId`, so the server answers it with any stored outcome. The others are new to
   * the server, and must be harmless if it has already applied `item`.
   */
  rewriteItem?(item: StoredItem, context: RewriteContext): ItemContent[] | Promise<ItemContent[]>;
}
