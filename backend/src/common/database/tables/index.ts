import type { Kysely, Selectable } from 'kysely';
import type { AccountTables } from './accounts';
import type { AlertTables } from './alerts';
import type { CatalogTables } from './catalog';
import type { FarmRecordTables } from './farmRecords';
import type { ForecastTables } from './forecasts';
import type { OperationTables } from './operations';
import type { QuestionTables } from './questions';
import type { StationTables } from './stations';

export interface Tables
  extends
    AccountTables,
    AlertTables,
    CatalogTables,
    FarmRecordTables,
    ForecastTables,
    OperationTables,
    QuestionTables,
    StationTables {}

/** The connection pool or a transaction. Inside a transaction, always pass the transaction. */
export type Database = Kysely<Tables>;

export type Row<TableName extends keyof Tables> = Selectable<Tables[TableName]>;
