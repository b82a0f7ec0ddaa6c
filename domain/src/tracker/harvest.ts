import type { Activity } from '../schemas/activity';

type HarvestFields = Pick<Activity, 'plotId' | 'type' | 'isFinalHarvest'>;

function isFinalHarvest(activity: HarvestFields): boolean {
  return activity.type === 'harvesting' && activity.isFinalHarvest;
}

/**
 * Returns true when saving `activity` marks its plot harvested. Editing a final harvest that was
 * already logged does not, so a reopened plot stays open.
 */
export function closesPlot(activity: HarvestFields, previousActivity?: HarvestFields): boolean {
  const wasLogged =
    previousActivity?.plotId === activity.plotId && isFinalHarvest(previousActivity);
  return isFinalHarvest(activity) && !wasLogged;
}

/** Returns true when `removedActivity` was a final harvest and `activities` has none for its plot. */
export function reopensPlot(removedActivity: HarvestFields, activities: HarvestFields[]): boolean {
  const plotActivities = activities.filter(({ plotId }) => plotId === removedActivity.plotId);
  return isFinalHarvest(removedActivity) && !plotActivities.some(isFinalHarvest);
}
