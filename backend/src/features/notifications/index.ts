import { HOUR_MS, MINUTE_MS } from '@ritumitra/domain';
import type { Feature } from '../../common/feature';
import { deliverDueNotifications } from './delivery';
import { registerRoutes } from './routes';
import { pruneNotifications } from './service';

export { deliverNotifications } from './delivery';
export {
  type AlertNotification,
  queueAlertNotifications,
  queueExpertReplyNotification,
} from './service';

export const notificationsFeature: Feature = {
  registerRoutes,
  jobs: [
    { name: 'deliver-notifications', intervalMs: MINUTE_MS, run: deliverDueNotifications },
    { name: 'prune-notifications', intervalMs: HOUR_MS, run: pruneNotifications },
  ],
};
