import { HOUR_MS } from '@ritumitra/domain';
import type { Feature } from '../../common/feature';
import { prunePhotos } from './photoDeletion';
import { registerRoutes } from './routes';

export const accountDeletionFeature: Feature = {
  registerRoutes,
  jobs: [{ name: 'prune-photos', intervalMs: HOUR_MS, run: prunePhotos }],
};
