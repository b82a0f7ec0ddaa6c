import type { Activity, CalendarTask, Farm, IsoDate, Plot, SoilRatings } from '@ritumitra/domain';
import type { JsonColumn, SyncColumns } from './columns';

/** The fields of `ApiRecord` as columns; `Columns` lists those that are stored in another form. */
type RecordTable<ApiRecord, Columns = unknown> = Omit<ApiRecord, 'updatedAt' | keyof Columns> &
  Columns &
  SyncColumns & { updatedAt: Date };

export interface FarmRecordTables {
  farms: RecordTable<Omit<Farm, 'stationId'>, { rainExclusionDates: JsonColumn<IsoDate[]> }>;
  plots: RecordTable<Plot, { soilRatings: JsonColumn<SoilRatings> | null; createdAt: Date }>;
  tasks: RecordTable<CalendarTask>;
  activities: RecordTable<Omit<Activity, 'cost'>, { costPaise: number }>;
}
