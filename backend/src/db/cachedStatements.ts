import { fillPlaceholders, sql, type Query, type SQL } from 'drizzle-orm';
import { PgDialect } from 'drizzle-orm/pg-core';
import { DRIZZLE_OPTIONS, type Queryable } from './database.ts';

/** Returns the expression that stands for `values[name]` of `executeStatement`. */
export type BindParameter = (name: string, sqlType: string) => SQL;

/** SQL that is built once per process. `key` must determine everything that `build` returns. */
export interface CachedStatement {
  key: string;
  build(bind: BindParameter): SQL;
  /** True if the best plan depends on the values. Otherwise each connection prepares it once. */
  needsCustomPlan?: boolean;
}

interface CompiledStatement {
  query: Query;
  /** PostgreSQL keeps the plan of a named statement. */
  name?: string;
}

/** Bounds the plans that each connection holds. A further statement is built and planned each time. */
const MAX_CACHED_STATEMENT_COUNT = 400;

const dialect = new PgDialect(DRIZZLE_OPTIONS);
const compiledStatements = new Map<string, CompiledStatement>();

const bindVisibleParameter: BindParameter = (name, sqlType) =>
  sql`${sql.placeholder(name)}::${sql.raw(sqlType)}`;

/**
 * PostgreSQL plans a prepared statement again whenever its values promise a cheaper plan. A
 * subquery hides them. The outer cast keeps `= any(...)` from reading the subquery as a set.
 */
const bindHiddenParameter: BindParameter = (name, sqlType) =>
  sql`(select ${bindVisibleParameter(name, sqlType)})::${sql.raw(sqlType)}`;

/**
 * PostgreSQL also plans again while the generic plan costs more than the earlier custom plans did,
 * which lasts for thousands of runs of a large statement after a table grows. This condition is true
 * without running its count, but a custom plan sees the parameter and so always costs more.
 */
const PREFERS_GENERIC_PLAN = sql`coalesce((select true),
  (select count(*) > 0 from generate_series(1, ${Number.MAX_SAFE_INTEGER}::bigint)))`;

/** Runs `buildQuery` with each parameter sent once, however often it refers to it. */
export function selectWithSharedParameters(
  bind: BindParameter,
  buildQuery: (bind: BindParameter) => SQL,
): SQL {
  const definitions = new Map<string, SQL>();
  const query = buildQuery((name, sqlType) => {
    definitions.set(name, sql`${bind(name, sqlType)} as ${sql.identifier(name)}`);
    return sql`parameters.${sql.identifier(name)}`;
  });
  return sql`select result.*
    from (select ${sql.join([...definitions.values()], sql`, `)} offset 0) as parameters,
      lateral (${query}) as result
    where ${PREFERS_GENERIC_PLAN}`;
}

function compileStatement({
  key,
  build,
  needsCustomPlan = false,
}: CachedStatement): CompiledStatement {
  const cacheKey = `${needsCustomPlan}:${key}`;
  const cached = compiledStatements.get(cacheKey);
  if (cached) return cached;
  const query = dialect.sqlToQuery(
    build(needsCustomPlan ? bindVisibleParameter : bindHiddenParameter),
  );
  if (compiledStatements.size >= MAX_CACHED_STATEMENT_COUNT) return { query };
  const name = needsCustomPlan ? undefined : `statement_${compiledStatements.size}`;
  compiledStatements.set(cacheKey, { query, name });
  return { query, name };
}

/**
 * For the statements of a mark, which take longer to build and plan than to run. Not `async`: an
 * error before the statement is sent must reach a caller that does not await the result.
 */
export function executeStatement<Row>(
  database: Queryable,
  statement: CachedStatement,
  values: Record<string, unknown>,
): Promise<Row[]> {
  const { query, name } = compileStatement(statement);
  return database.$client
    .query({ name, text: query.sql, values: fillPlaceholders(query.params, values) })
    .then((result) => result.rows);
}
