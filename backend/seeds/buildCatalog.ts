import { cropSchema, type CatalogCrop, type Language, type TaskTemplate } from '@ritumitra/domain';
import uniqBy from 'lodash/uniqBy.js';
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

/** Returns one item for each distinct `guidanceId` among the tasks of `crops`. */
export function buildGuidance(crops: CropDefinition[]): GuidanceSeed[] {
  const tasks = uniqBy(crops.flatMap(listCropTasks), 'guidanceId');
  return tasks.map(({ guidanceId, titles, steps }) => ({
    id: guidanceId,
    cropIds: crops
      .filter((crop) => listCropTasks(crop).some((task) => task.guidanceId === guidanceId))
      .map((crop) => crop.id),
    titles,
    bodies: joinSteps(steps),
  }));
}
