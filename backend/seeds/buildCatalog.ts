import { cropSchema, type CatalogCrop, type Language, type TaskTemplate } from '@ritumitra/domain';
import { buildRules } from './buildRules';
import type {
  CropDefinition,
  GuidanceSeed,
  ScheduledTask,
  StageDefinition,
  TaskDefinition,
  Translations,
} from './definitions';

/** Returns `stage.schedule`, preceded by the task of the stage's dose if it has one. */
function listStageTasks({ dose, startDay, schedule }: StageDefinition): ScheduledTask[] {
  return dose ? [{ day: startDay, task: dose.task }, ...schedule] : schedule;
}

function listCropTasks(crop: CropDefinition): TaskDefinition[] {
  return crop.stages.flatMap(listStageTasks).map(({ task }) => task);
}

function buildTemplates(crop: CropDefinition, stage: StageDefinition): TaskTemplate[] {
  return listStageTasks(stage).map(({ day, task }) => ({
    id: `${crop.id}-${stage.key}-${task.guidanceId}`,
    cropId: crop.id,
    stageKey: stage.key,
    stageDayOffset: day - stage.startDay,
    category: task.category,
    activityType: task.activityType,
    titles: task.titles,
    guidanceId: task.guidanceId,
    appliesStageDose: task === stage.dose?.task,
  }));
}

export function buildCrop(crop: CropDefinition): CatalogCrop {
  return {
    // Parsing strips the fields that only a definition has.
    ...cropSchema.parse(crop),
    templates: crop.stages.flatMap((stage) => buildTemplates(crop, stage)),
    rules: crop.stages.flatMap((stage) => buildRules(crop, stage)),
  };
}

function joinSteps(steps: Translations[]): Translations {
  const buildBody = (language: Language) => steps.map((step) => step[language]).join('\n\n');
  return {
    en: buildBody('en'),
    hi: buildBody('hi'),
    mr: buildBody('mr'),
    te: buildBody('te'),
    gu: buildBody('gu'),
    kn: buildBody('kn'),
  };
}

/** Returns one item for each distinct task definition that `crops` schedule. */
export function buildGuidance(crops: CropDefinition[]): GuidanceSeed[] {
  const tasks = new Set(crops.flatMap(listCropTasks));
  return [...tasks].map((task) => ({
    id: task.guidanceId,
    cropIds: crops.filter((crop) => listCropTasks(crop).includes(task)).map((crop) => crop.id),
    titles: task.titles,
    bodies: joinSteps(task.steps),
  }));
}
