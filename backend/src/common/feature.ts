import type { ServerContext } from './context';
import type { ApiServer } from './http/apiServer';
import type { ScheduledJob } from './jobs/scheduler';

/** What a feature adds to the server. */
export interface Feature {
  registerRoutes?(server: ApiServer, context: ServerContext): void | Promise<void>;
  jobs?: ScheduledJob[];
}
