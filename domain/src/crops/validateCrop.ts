import uniqBy from 'lodash/uniqBy.js';
import type { RuleInput } from '../schemas/admin';
import {
  type CatalogCrop,
  type CropStage,
  MAX_CROP_DAY,
  MAX_STAGES_PER_CROP,
} from '../schemas/crop';
import { getStageDayCount } from './stages';

/** Returns each inconsistency among the stages, templates and rules of `crop`, as `field: cause`. */
export function validateCrop(crop: CatalogCrop): string[] {
  return [
    ...validateStages(crop.stages),
    ...validateStageReferences(crop),
    ...validateIrrigationCoverage(crop),
  ];
}

/** A stage holds one rule per subject: irrigation, nutrition, and each disease or insect. */
export function getRuleSubject(rule: RuleInput): string {
  return rule.type === 'pest' ? `pest ${rule.condition.pestKey}` : rule.type;
}

function validateStages(stages: CropStage[]): string[] {
  if (stages.length === 0 || stages.length > MAX_STAGES_PER_CROP) {
    return [`stages: expected 1 to ${MAX_STAGES_PER_CROP} stages, received ${stages.length}`];
  }
  if (uniqBy(stages, 'key').length < stages.length) return ['stages: expected distinct keys'];

  return stages.flatMap(({ startDay, endDay }, index) => {
    const expectedStartDay = (stages[index - 1]?.endDay ?? -1) + 1;
    if (startDay !== expectedStartDay) {
      return `stages.${index}.startDay: expected ${expectedStartDay}, received ${startDay}`;
    }
    if (endDay < startDay || endDay > MAX_CROP_DAY) {
      return `stages.${index}.endDay: expected ${startDay} to ${MAX_CROP_DAY}, received ${endDay}`;
    }
    return [];
  });
}

function validateStageReferences({ id, stages, templates, rules }: CatalogCrop): string[] {
  return [...templates, ...rules].flatMap((item) => {
    const stage = stages.find(({ key }) => key === item.stageKey);
    if (!stage) return `stageKey: the crop "${id}" has no stage "${item.stageKey}"`;
    const dayCount = getStageDayCount(stage);
    if ('stageDayOffset' in item && item.stageDayOffset >= dayCount) {
      return `stageDayOffset: expected less than ${dayCount}, received ${item.stageDayOffset}`;
    }
    return [];
  });
}

function validateIrrigationCoverage({ stages, rules }: CatalogCrop): string[] {
  return stages
    .filter(({ key }) => !rules.some((rule) => rule.stageKey === key && rule.type === 'irrigation'))
    .map(({ key }) => `rules: the stage "${key}" requires an irrigation rule`);
}
