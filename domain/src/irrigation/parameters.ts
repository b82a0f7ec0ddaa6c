import { findNearestStage, getCropEndDay } from '../crops';
import { countDaysBetween } from '../dates';
import type { IsoDate } from '../schemas/common';
import {
  DEFAULT_IRRIGATION_FORMULA,
  irrigationRuleSchema,
  type IrrigationRule,
} from '../schemas/rule';
import type { AdvisedCrop, AdvisedPlot } from './conditions';
import { getSoilProfile, type SoilProfile } from './soils';

const MAX_DOSE_MM = 50;
const PONDING_MM = 50;

type RuleValues = Pick<IrrigationRule, 'condition' | 'quantityFormula'> & {
  actionText: IrrigationRule['actionText'] | null;
};

/** Applies to a stage that has no irrigation rule. */
const DEFAULT_RULE: RuleValues = {
  condition: irrigationRuleSchema.shape.condition.parse({}),
  quantityFormula: DEFAULT_IRRIGATION_FORMULA,
  actionText: null,
};

export interface IrrigationParameters {
  rule: RuleValues;
  soil: SoilProfile;
  /** The share of the ground that irrigation wets. */
  wettedFraction: number;
  /** The most that the water balance asks for at once, before `pondingMm`. */
  maxDoseMm: number;
  /** Standing water; 0 unless the crop is ponded. */
  pondingMm: number;
}

export function getIrrigationParameters(
  plot: AdvisedPlot,
  crop: AdvisedCrop,
  date: IsoDate,
): IrrigationParameters {
  const stage = findNearestStage(crop, plot.sowingDate, date);
  const rule =
    crop.rules.find(
      (candidate): candidate is IrrigationRule =>
        candidate.type === 'irrigation' && candidate.stageKey === stage?.key,
    ) ?? DEFAULT_RULE;
  const wettedFraction = plot.irrigation === 'drip' ? (plot.wettedAreaPct ?? 100) / 100 : 1;
  return {
    rule,
    soil: getSoilProfile(plot.soilType, rule.condition),
    wettedFraction,
    maxDoseMm: MAX_DOSE_MM * wettedFraction,
    pondingMm: crop.waterUse.isPonded ? PONDING_MM : 0,
  };
}

/** Returns why the plot gets no irrigation advice on `date`, or null when it does. */
export function findIrrigationPause(
  plot: AdvisedPlot,
  crop: AdvisedCrop,
  date: IsoDate,
): 'not_sown' | 'dry_off' | null {
  const cropDay = countDaysBetween(plot.sowingDate, date);
  if (cropDay < 0) return 'not_sown';
  const { dryOffDays } = crop.waterUse;
  return dryOffDays > 0 && cropDay >= getCropEndDay(crop) - dryOffDays ? 'dry_off' : null;
}
