import type {
  ActivityType,
  Crop,
  CropStage,
  DiseaseCondition,
  Language,
  NutritionRule,
  TaskCategory,
} from '@ritumitra/domain';

export type Translations = Record<Language, string>;

/** A calendar task with its guidance. Several crops and stages may schedule one definition. */
export interface TaskDefinition {
  guidanceId: string;
  category: TaskCategory;
  activityType: ActivityType;
  titles: Translations;
  steps: Translations[];
}

/** A disease or an insect. Its alert and its scouting task share these texts. */
export interface PestDefinition {
  key: string;
  kind: 'disease' | 'insect';
  /** Overrides of the default leaf wetness limits, for a disease. */
  limits?: Partial<Pick<DiseaseCondition, 'minWetHours' | 'minTempC' | 'maxTempC'>>;
  names: Translations;
  scoutingTitles: Translations;
  scoutingMethod: Translations;
  symptoms: Translations;
  actionText: Translations;
}

export type NutrientRates = NutritionRule['condition']['irrigatedKgPerAcre'];

/** The N, P2O5 and K2O due at the start of a stage, per hectare as the sources publish them. */
export interface DoseDefinition {
  irrigatedKgPerHectare: Partial<NutrientRates>;
  rainfedKgPerHectare: Partial<NutrientRates>;
  tip: Translations;
  task: TaskDefinition;
}

export interface ScheduledTask {
  /** Days after the sowing date. */
  day: number;
  task: TaskDefinition;
}

export interface StageDefinition extends CropStage {
  irrigationTip: Translations;
  dose?: DoseDefinition;
  pests: PestDefinition[];
  schedule: ScheduledTask[];
}

export interface CropDefinition extends Crop {
  refillPointPct: number;
  stages: StageDefinition[];
}

export interface GuidanceSeed {
  /** The `guidanceId` of the templates that show this guidance. */
  id: string;
  cropIds: string[];
  titles: Translations;
  /** An empty line separates the steps. */
  bodies: Translations;
}
