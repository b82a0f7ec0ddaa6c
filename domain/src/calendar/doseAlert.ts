import type { Alert } from '../schemas/alert';
import type { PublishedCrop } from '../schemas/crop';
import type { CalendarTask } from '../schemas/task';

/**
 * Returns true when `task` and `alert` ask for the same fertiliser dose. Completing either must
 * close the other, or the user is told to apply the dose twice.
 */
export function isSameDose(
  task: CalendarTask,
  { plotId, calculationInputs: inputs }: Pick<Alert, 'plotId' | 'calculationInputs'>,
  crops: Pick<PublishedCrop, 'id' | 'templates'>[],
): boolean {
  if (inputs.kind !== 'nutrition' || plotId !== task.plotId) return false;
  const crop = crops.find(({ id }) => id === inputs.cropId);
  const template = crop?.templates.find(({ id }) => id === task.templateId);
  return template?.stageKey === inputs.stageKey && template.appliesStageDose;
}
