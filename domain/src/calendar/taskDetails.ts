import { localizeText } from '../localization';
import { calculateNutrientDose } from '../nutrition';
import type { NutrientDose } from '../schemas/calculationInputs';
import type { Language } from '../schemas/common';
import type { PublishedCrop, TaskTemplate } from '../schemas/crop';
import type { Plot } from '../schemas/plot';
import type { CalendarTask } from '../schemas/task';

export interface TaskDetails {
  title: string;
  /** True when `title` is in English because the template lacks the requested language. */
  isTitleFallback: boolean;
  /** Undefined for a user's task, and for one whose template was withdrawn. */
  template: TaskTemplate | undefined;
  /** Null unless the task applies its stage's dose. */
  dose: NutrientDose | null;
}

/** Returns what `task` takes from its crop's template, for `plot` and in `language`. */
export function getTaskDetails(
  task: CalendarTask,
  plot: Plot,
  crop: Pick<PublishedCrop, 'templates' | 'nutritionRules'> | undefined,
  language: Language,
): TaskDetails {
  const template = crop?.templates.find(({ id }) => id === task.templateId);
  const rule = crop?.nutritionRules.find(({ stageKey }) => stageKey === template?.stageKey);
  return {
    title: template ? localizeText(template.titles, language) : task.title,
    isTitleFallback: template !== undefined && template.titles[language] === undefined,
    template,
    dose: rule && template?.appliesStageDose ? calculateNutrientDose(rule, plot) : null,
  };
}
