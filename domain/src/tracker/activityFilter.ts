import { getYear } from '../dates';
import type { Activity, ActivityType } from '../schemas/activity';

/** An absent field matches every activity. */
export interface ActivityFilter {
  plotId?: string;
  type?: ActivityType;
  year?: number;
}

export function filterActivities(
  activities: Activity[],
  { plotId, type, year }: ActivityFilter,
): Activity[] {
  return activities.filter(
    (activity) =>
      (plotId === undefined || activity.plotId === plotId) &&
      (type === undefined || activity.type === type) &&
      (year === undefined || getYear(activity.date) === year),
  );
}
