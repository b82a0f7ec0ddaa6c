import { type RawBuilder, sql } from 'kysely';

/**
 * Returns `onDuplicateKeyUpdate` assignments that take each column from the inserted row.
 * Uses `values()` because MariaDB lacks MySQL's row alias.
 */
export function assignInsertedValues(columnNames: string[]): Record<string, RawBuilder<never>> {
  return Object.fromEntries(
    columnNames.map((name) => [name, sql<never>`values(${sql.ref(name)})`]),
  );
}
