import type { Feature } from '../common/feature';
import { accountDeletionFeature } from './accountDeletion';
import { activitiesFeature } from './activities';
import { adminFeature } from './admin';
import { alertsFeature } from './alerts';
import { authFeature } from './auth';
import { catalogFeature } from './catalog';
import { configFeature } from './config';
import { contentFeature } from './content';
import { evaluationFeature } from './evaluation';
import { farmsFeature } from './farms';
import { healthFeature } from './health';
import { notificationsFeature } from './notifications';
import { plotsFeature } from './plots';
import { profileFeature } from './profile';
import { questionsFeature } from './questions';
import { stationsFeature } from './stations';
import { syncFeature } from './sync';
import { tasksFeature } from './tasks';
import { weatherFeature } from './weather';

export const FEATURES: Feature[] = [
  accountDeletionFeature,
  activitiesFeature,
  adminFeature,
  alertsFeature,
  authFeature,
  catalogFeature,
  configFeature,
  contentFeature,
  evaluationFeature,
  farmsFeature,
  healthFeature,
  notificationsFeature,
  plotsFeature,
  profileFeature,
  questionsFeature,
  stationsFeature,
  syncFeature,
  tasksFeature,
  weatherFeature,
];

export const SCHEDULED_JOBS = FEATURES.flatMap((feature) => feature.jobs ?? []);
