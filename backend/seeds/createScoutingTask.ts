import type { PestDefinition, TaskDefinition } from './definitions';

/** Returns a task whose guidance gives the same symptoms and threshold as the alert for `pest`. */
export function createScoutingTask(pest: PestDefinition): TaskDefinition {
  return {
    guidanceId: `scout-${pest.key}`,
    category: pest.kind === 'disease' ? 'disease' : 'pest',
    activityType: 'other',
    titles: pest.scoutingTitles,
    steps: [pest.scoutingMethod, pest.symptoms, pest.actionText],
  };
}
