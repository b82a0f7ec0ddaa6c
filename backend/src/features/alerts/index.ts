import type { Feature } from '../../common/feature';
import type { Alert } from '@ritumitra/domain';
import type { Database } from '../../common/database';

export const findAlerts: (
  database: Database,
  userId: string,
  ids: string[],
) => Promise<Alert[]> = () => Promise.resolve([]);

export const alertsFeature: Feature = {};
