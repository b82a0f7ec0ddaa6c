import sumBy from 'lodash/sumBy.js';
import { v5 as uuidv5 } from 'uuid';
import type { StageInput } from '../schemas/admin';
import type { LocalizedText } from '../schemas/common';
import type { CatalogCrop, CropStage } from '../schemas/crop';
import { DEFAULT_IRRIGATION_FORMULA, irrigationRuleSchema, type Rule } from '../schemas/rule';
import { getStageDayCount } from './stages';

const DEFAULT_IRRIGATION_TIP: LocalizedText = {
  en: 'Water in the early morning or in the evening.',
  hi: 'सुबह जल्दी या शाम को पानी दें।',
  mr: 'सकाळी लवकर किंवा संध्याकाळी पाणी द्या.',
  te: 'పొద్దున్నే లేదా సాయంత్రం నీరు పెట్టండి.',
  gu: 'વહેલી સવારે અથવા સાંજે પાણી આપો.',
  kn: 'ಬೆಳಿಗ್ಗೆ ಬೇಗ ಅಥವಾ ಸಂಜೆ ನೀರು ಕೊಡಿ.',
};

/** Returns `crop` with the stage `key` added or replaced. */
export function upsertStage(
  crop: CatalogCrop,
  key: string,
  { index, dayCount, ...fields }: StageInput,
): CatalogCrop {
  const stages = crop.stages.filter((stage) => stage.key !== key);
  stages.splice(index, 0, { ...fields, key, startDay: 0, endDay: dayCount - 1 });
  return replaceStages(crop, makeStagesContiguous(stages));
}

export function removeStage(crop: CatalogCrop, key: string): CatalogCrop {
  const stages = crop.stages.filter((stage) => stage.key !== key);
  return replaceStages(crop, makeStagesContiguous(stages));
}

/**
 * Returns `crop` with `stages`. The templates and rules of a removed stage are dropped, a template
 * past the end of a shortened stage moves to its last day, and a new stage gets an irrigation rule.
 */
export function replaceStages(crop: CatalogCrop, stages: CropStage[]): CatalogCrop {
  const templates = stages.flatMap((stage) =>
    crop.templates
      .filter((template) => template.stageKey === stage.key)
      .map((template) => ({
        ...template,
        stageDayOffset: Math.min(template.stageDayOffset, getStageDayCount(stage) - 1),
      })),
  );
  const rules = stages.flatMap(({ key }) => {
    const stageRules = crop.rules.filter((rule) => rule.stageKey === key);
    return stageRules.length > 0 ? stageRules : [buildDefaultIrrigationRule(crop, key)];
  });
  return { ...crop, stages, templates, rules };
}

/** Keeps each stage's length, and starts it on the day after the previous one ends. */
function makeStagesContiguous(stages: CropStage[]): CropStage[] {
  return stages.map((stage, index) => {
    const startDay = sumBy(stages.slice(0, index), getStageDayCount);
    return { ...stage, startDay, endDay: startDay + getStageDayCount(stage) - 1 };
  });
}

/** Takes the thresholds of another stage of the crop, or else the schema's defaults. */
function buildDefaultIrrigationRule(crop: CatalogCrop, stageKey: string): Rule {
  return irrigationRuleSchema.parse({
    id: uuidv5(`${crop.id}/${stageKey}/irrigation`, uuidv5.URL),
    cropId: crop.id,
    stageKey,
    type: 'irrigation',
    condition: crop.rules.find((rule) => rule.type === 'irrigation')?.condition ?? {},
    actionText: DEFAULT_IRRIGATION_TIP,
    quantityFormula: DEFAULT_IRRIGATION_FORMULA,
  });
}
