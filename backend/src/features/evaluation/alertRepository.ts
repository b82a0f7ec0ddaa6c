import {
  ALERT_HISTORY_DAYS,
  ALERT_TYPES,
  type AlertCandidate,
  type AlertType,
  DAY_MS,
  type IsoDate,
  type TrackedAlert,
} from '@ritumitra/domain';
import { sql } from 'kysely';
import chunk from 'lodash/chunk.js';
import {
  assignInsertedValues,
  type Database,
  type Row,
  selectOwnerRevision,
} from '../../common/database';
import { storeAlertTexts } from '../alertTexts';

/** Keeps one statement far below MySQL's `max_allowed_packet`. */
const MAX_ROWS_PER_INSERT = 200;

/** Without the hint, MySQL first probes every range in two indexes, which costs more than the read. */
const ALERTS_BY_PLOT = sql<Row<'alerts'>>`(
  select * from alerts force index (alerts_plot_id_type_resolved_at))`.as('alerts');

const REWRITTEN_COLUMNS = [
  'severity',
  'dataSource',
  'calculationInputs',
  'causes',
  'fingerprint',
  'quantity',
  'unit',
  'resolvedAt',
  'lastNotifiedDate',
  'revision',
];

export interface OwnedRecord {
  id: string;
  userId: string;
}

export type AlertToSave = AlertCandidate &
  OwnedRecord &
  Pick<TrackedAlert, 'plotId' | 'type' | 'lastNotifiedDate'>;

export async function findTrackedAlerts(
  database: Database,
  plotRules: { plotId: string; type: AlertType }[],
  now: Date,
): Promise<TrackedAlert[]> {
  const scopes = ALERT_TYPES.map((type) => ({
    type,
    plotIds: plotRules.filter((rule) => rule.type === type).map(({ plotId }) => plotId),
  })).filter(({ plotIds }) => plotIds.length > 0);
  if (scopes.length === 0) return [];
  const rows = await database
    .selectFrom(ALERTS_BY_PLOT)
    .select(['id', 'plotId', 'type', 'date', 'state', 'severity', 'dataSource', 'quantity'])
    .select(['causes', 'fingerprint', 'resolvedAt', 'lastNotifiedDate'])
    .where((eb) =>
      eb.or(
        scopes.map(({ type, plotIds }) => {
          const cutoff = new Date(now.getTime() - ALERT_HISTORY_DAYS[type] * DAY_MS);
          const isRecent = eb('resolvedAt', 'is', null).or('resolvedAt', '>=', cutoff);
          return eb('plotId', 'in', plotIds).and('type', '=', type).and(isRecent);
        }),
      ),
    )
    .execute();
  return rows.map((row) => Object.assign(row, { isResolved: row.resolvedAt !== null }));
}

/** Two queries, because MySQL can plan the join as a scan of every alert. */
export async function findActiveAlertsOfHarvestedPlots(
  database: Database,
  farmIds: string[],
): Promise<OwnedRecord[]> {
  if (farmIds.length === 0) return [];
  const plots = await database
    .selectFrom('plots')
    .select('id')
    .where('farmId', 'in', farmIds)
    .where('status', '=', 'harvested')
    .execute();
  const plotIds = plots.map(({ id }) => id);
  if (plotIds.length === 0) return [];
  // Naming every type lets the index on (plot, type, resolvedAt) skip the resolved alerts.
  return database
    .selectFrom('alerts')
    .select(['id', 'userId'])
    .where('plotId', 'in', plotIds)
    .where('type', 'in', ALERT_TYPES)
    .where('resolvedAt', 'is', null)
    .execute();
}

/** Creates each alert, or rewrites the one of its plot, type and day and keeps its state. */
export async function upsertAlerts(
  transaction: Database,
  alerts: (AlertToSave & { revision: number })[],
  now: Date,
): Promise<void> {
  for (const alertChunk of chunk(alerts, MAX_ROWS_PER_INSERT)) {
    const rows = (await storeAlertTexts(transaction, alertChunk)).map((alert) => ({
      ...alert,
      causes: JSON.stringify(alert.causes),
      state: 'new' as const,
      createdAt: now,
      resolvedAt: null,
    }));
    await transaction
      .insertInto('alerts')
      .values(rows)
      .onDuplicateKeyUpdate(assignInsertedValues(REWRITTEN_COLUMNS))
      .execute();
  }
}

/** The owners' revisions must already be incremented. */
export async function resolveAlerts(
  transaction: Database,
  alerts: OwnedRecord[],
  now: Date,
): Promise<void> {
  if (alerts.length === 0) return;
  await transaction
    .updateTable('alerts')
    .set({ resolvedAt: now, revision: selectOwnerRevision('alerts') })
    .where(
      'id',
      'in',
      alerts.map(({ id }) => id),
    )
    .execute();
}

/** The owners' revisions must already be incremented. */
export async function setLastFieldCapacityDate(
  transaction: Database,
  plots: OwnedRecord[],
  date: IsoDate,
): Promise<void> {
  if (plots.length === 0) return;
  await transaction
    .updateTable('plots')
    .set({ lastFieldCapacityDate: date, revision: selectOwnerRevision('plots') })
    .where(
      'id',
      'in',
      plots.map(({ id }) => id),
    )
    .execute();
}
