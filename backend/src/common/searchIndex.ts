// An inverted index, so that a search for a part of a text need not read every row. A full-text
// index cannot do this on MariaDB, which has no n-gram parser.
import { type Expression, type SqlBool, sql } from 'kysely';
import chunk from 'lodash/chunk.js';
import uniq from 'lodash/uniq.js';
import type { Database } from './database';
import { type IndexEntry, listTrigrams } from './searchTerms';

const TERM_TABLES = {
  users: 'userTerms',
  stations: 'stationTerms',
  contentItems: 'contentTerms',
} as const;
type IndexedTable = keyof typeof TERM_TABLES;

const MAX_ROWS_PER_INSERT = 5000;

/** Of a long search text, only this many trigrams from each end are considered. */
const TRIGRAMS_PER_END = 3;

/** Counting a term's records stops here. */
const COMMON_RECORD_COUNT = 500;

interface TermCount {
  term: string;
  recordCount: number;
}

/** Replaces the terms of each entry. Deleting a record deletes its terms. */
export async function indexRecords(
  transaction: Database,
  tableName: IndexedTable,
  entries: IndexEntry[],
): Promise<void> {
  const termTable = sql.table(TERM_TABLES[tableName]);
  const ids = entries.map(({ id }) => id);
  await sql`delete from ${termTable} where record_id in (${ids})`.execute(transaction);

  const rows = entries.flatMap(({ id, terms }) => uniq(terms).map((term) => [term, id]));
  for (const rowChunk of chunk(rows, MAX_ROWS_PER_INSERT)) {
    await sql`insert into ${termTable} (term, record_id) values ${rowChunk}`.execute(transaction);
  }
}

/** Returns the subquery for the `id` of each record that has `term`. It is read in id order. */
export function selectTermIds(tableName: IndexedTable, term: string) {
  const termTable = sql.table(TERM_TABLES[tableName]);
  return sql<{ id: string }>`(select record_id as id from ${termTable} where term = ${term})`;
}

export function hasTerm(tableName: IndexedTable, term: string): Expression<SqlBool> {
  return sql<SqlBool>`${sql.ref(`${tableName}.id`)} in ${selectTermIds(tableName, term)}`;
}

/**
 * Returns the trigram of `searchText` that the fewest records have, or null for a shorter text.
 * Every match has that term. Other records may have it too, so the caller still compares the text.
 */
export async function findRarestTerm(
  database: Database,
  tableName: IndexedTable,
  searchText: string,
): Promise<TermCount | null> {
  const trigrams = listTrigrams(searchText);
  if (trigrams.length === 0) return null;
  const terms = uniq([
    ...trigrams.slice(0, TRIGRAMS_PER_END),
    ...trigrams.slice(-TRIGRAMS_PER_END),
  ]);
  const counts = terms.map(
    (term) => sql`
      select ${term} as term, count(*) as record_count from (
        select 1 from ${sql.table(TERM_TABLES[tableName])} where term = ${term}
        limit ${COMMON_RECORD_COUNT}
      ) as records`,
  );
  const { rows } = await sql<TermCount>`
    ${sql.join(counts, sql` union all `)} order by record_count limit 1`.execute(database);
  return rows[0] ?? null;
}

/**
 * Returns a condition that narrows the search of a list that is not in id order. Sorting the
 * records of a common term would take longer than a scan of the list, so it then narrows nothing.
 */
export async function buildCandidateFilter(
  database: Database,
  tableName: IndexedTable,
  searchText: string,
): Promise<Expression<SqlBool>> {
  const rarest = await findRarestTerm(database, tableName, searchText);
  const isSelective = rarest !== null && rarest.recordCount < COMMON_RECORD_COUNT;
  return isSelective ? hasTerm(tableName, rarest.term) : sql.lit(true);
}
