import {
  fillPlaceholders,
  getTableColumns,
  sql,
  type Placeholder,
  type SQL,
  type SQLWrapper,
} from 'drizzle-orm';
import { PgDialect, type PgTable } from 'drizzle-orm/pg-core';
import type { Database, QueryExecutor } from './connection.ts';

/** Like `inArray`, with one parameter for any number of values. */
export function equalsAny(column: SQLWrapper, values: readonly string[] | Placeholder): SQL {
  return sql`${column} = any(${sql.param(values)})`;
}

/** Sums `amount` over the rows that match `filter`. No rows give 0. */
export function sumPaise(amount: SQLWrapper, filter: SQL = sql`true`): SQL<number> {
  return sql`coalesce(sum(${amount}) filter (where ${filter}), 0)`.mapWith(Number);
}

/** For statements that always return one row, such as an aggregate or a single insert. */
export function getOnlyRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined || rows.length > 1) {
    throw new Error(`Expected 1 row, received ${rows.length}`);
  }
  return row;
}

/**
 * Inserts any number of rows, in order, with one statement and one parameter. A `VALUES` list is
 * limited to 65,535 parameters. Every row must have the keys of the first row.
 */
export async function insertRows<Table extends PgTable>(
  executor: QueryExecutor,
  table: Table,
  rows: Table['$inferInsert'][],
): Promise<void> {
  const [firstRow] = rows;
  if (!firstRow) {
    return;
  }

  const columns = Object.entries(getTableColumns(table)).filter(([key]) => key in firstRow);
  const columnNames = columns.map(([, column]) => sql.identifier(column.name));
  const fieldDefinitions = columns.map(
    ([key, column]) => sql`${sql.identifier(key)} ${sql.raw(column.getSQLType())}`,
  );

  await executor.execute(sql`
    insert into ${table} (${sql.join(columnNames, sql`, `)})
    select * from json_to_recordset(${JSON.stringify(rows)})
      as source (${sql.join(fieldDefinitions, sql`, `)})
  `);
}

/** A select that is either awaited or, with placeholders, prepared for `memoizeQuery`. */
export interface PreparableQuery<Row> extends Promise<Row[]> {
  prepare: (name: string) => { execute: (values: Record<string, unknown>) => Promise<Row[]> };
}

/**
 * The `prepare` name of a query that PostgreSQL must plan for each call's values. A named statement
 * gets one plan for a building of average size, which can read a whole building to find one flat.
 */
export const UNNAMED_STATEMENT = '';

/** Builds a frequently run query once per executor, instead of on every call. */
export function memoizeQuery<Query>(
  buildQuery: (executor: QueryExecutor) => Query,
): (executor: QueryExecutor) => Query {
  const queries = new WeakMap<QueryExecutor, Query>();
  return executor => {
    const query = queries.get(executor) ?? buildQuery(executor);
    queries.set(executor, query);
    return query;
  };
}

/** A named statement for a long list. Its rows skip Drizzle's mapping, so cast dates to text. */
export function prepareRawQuery<Row extends object>(
  name: string,
  query: SQL,
): (database: Database, placeholderValues: Record<string, unknown>) => Promise<Row[]> {
  const { sql: text, params } = new PgDialect().sqlToQuery(query);
  return async (database, placeholderValues) => {
    const values = fillPlaceholders(params, placeholderValues);
    const { rows } = await database.$client.query<Row>({ name, text, values });
    return rows;
  };
}
