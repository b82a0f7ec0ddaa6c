import {
  type ExpertThread,
  isPlotSharedWith,
  type PlotContext,
  type Question,
} from '@ritumitra/domain';
import type { ServerContext } from '../../common/context';
import { createNotFoundError } from '../../common/records';
import { listAlerts } from '../alerts';
import { findPlots } from '../plots';
import { findLinkedStation } from '../stations';
import { findExpertQuestion, findRecentActivities } from './expertRepository';
import { findThreadMessages } from './messageRepository';

const RECENT_ACTIVITY_COUNT = 10;
const RECENT_ALERT_COUNT = 5;

export async function getExpertThread(
  context: ServerContext,
  expertId: string,
  id: string,
): Promise<ExpertThread> {
  const question = await findExpertQuestion(context.database, id);
  if (!question) throw createNotFoundError('questions', id);
  return {
    ...question,
    messages: await findThreadMessages(context.database, id),
    plot: isPlotSharedWith(question, expertId) ? await loadPlotContext(context, question) : null,
  };
}

async function loadPlotContext(
  { database, clock }: ServerContext,
  { userId, plotId }: Question,
): Promise<PlotContext | null> {
  const [plot] = plotId ? await findPlots(database, userId, [plotId]) : [];
  if (!plot) return null;

  const [activities, alerts, station] = await Promise.all([
    findRecentActivities(database, plot.id, RECENT_ACTIVITY_COUNT),
    listAlerts(database, userId, { plotId: plot.id, limit: RECENT_ALERT_COUNT }),
    findLinkedStation(database, plot.farmId, clock.now()),
  ]);
  return { ...plot, activities, alerts: alerts.items, station };
}
