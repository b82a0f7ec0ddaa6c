import {
  buildTemplateTasks,
  closesPlot,
  getCalendarChanges,
  needsCalendarRebuild,
  type Plot,
  type PublishedCrop,
  SYNCED_ENTITIES,
  type SyncPage,
} from '@ritumitra/domain';
import { type EntityName, type RecordTables, type RecordTypes, setRecord } from './recordTables';

// The functions here mutate `tables`, so callers pass a draft from `createNextState`.

/** Stores `record` with the changes that the server derives from it. */
export function putRecord<Name extends EntityName>(
  tables: RecordTables,
  entity: Name,
  record: RecordTypes[Name],
  crops: PublishedCrop[],
): void {
  const previousPlot = tables.plots[record.id];
  const previousActivity = tables.activities[record.id];
  setRecord(tables, entity, record);

  const plot = tables.plots[record.id];
  if (plot && needsCalendarRebuild(plot, previousPlot)) rebuildCalendar(tables, plot, crops);

  const activity = tables.activities[record.id];
  const harvestedPlot =
    activity && closesPlot(activity, previousActivity) && tables.plots[activity.plotId];
  if (harvestedPlot) setRecord(tables, 'plots', { ...harvestedPlot, status: 'harvested' });
}

/** Deletes a record and its descendants. */
export function deleteRecord(tables: RecordTables, entity: EntityName, id: string): void {
  delete tables[entity][id];
  if (entity === 'farms') {
    const farmPlots = Object.values(tables.plots).filter((plot) => plot.farmId === id);
    farmPlots.forEach((plot) => deleteRecord(tables, 'plots', plot.id));
  }
  if (entity === 'plots') {
    for (const table of [tables.tasks, tables.activities, tables.alerts]) {
      for (const child of Object.values<{ id: string; plotId: string }>(table)) {
        if (child.plotId === id) delete table[child.id];
      }
    }
  }
}

export function isOutdated(
  tables: RecordTables,
  entity: EntityName,
  record: { id: string; revision: number },
): boolean {
  return record.revision < (tables[entity][record.id]?.revision ?? 0);
}

export function applySyncPage(tables: RecordTables, page: SyncPage): void {
  if (page.profile) setRecord(tables, 'users', page.profile);
  for (const entity of SYNCED_ENTITIES) {
    for (const record of page[entity]) {
      if (!isOutdated(tables, entity, record)) setRecord(tables, entity, record);
    }
  }
  for (const { entity, id } of page.tombstones) delete tables[entity][id];
  if (!page.hasMore) deleteUnconfirmedTasks(tables);
}

function rebuildCalendar(tables: RecordTables, plot: Plot, crops: PublishedCrop[]): void {
  const crop = crops.find(({ id }) => id === plot.cropId);
  if (!crop) return;
  const storedTasks = Object.values(tables.tasks).filter((task) => task.plotId === plot.id);
  // Screens word a template task from its template, so the language of `title` does not matter.
  for (const task of getCalendarChanges(storedTasks, buildTemplateTasks(plot, crop, 'en'))) {
    setRecord(tables, 'tasks', task);
  }
}

/** Deletes the tasks that the app generated from a template which the server no longer has. */
function deleteUnconfirmedTasks(tables: RecordTables): void {
  for (const task of Object.values(tables.tasks)) {
    if (task.revision === 0) delete tables.tasks[task.id];
  }
}
