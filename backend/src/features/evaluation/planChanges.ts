import { setImmediate } from 'node:timers/promises';
import {
  type AlertType,
  applyRules,
  getAlertId,
  getAlertNotificationId,
  type IsoDate,
  planNotification,
  reconcileAlerts,
  toIndiaDate,
  type TrackedAlert,
} from '@ritumitra/domain';
import type { FastifyBaseLogger } from 'fastify';
import groupBy from 'lodash/groupBy.js';
import type { AlertNotification } from '../notifications';
import type { AlertToSave, OwnedRecord } from './alertRepository';
import type { PlotEvaluation } from './loadConditions';

/** A run yields to the event loop after this many plots, so that it does not block requests. */
const PLOTS_PER_YIELD = 200;

export interface EvaluationChanges {
  alerts: AlertToSave[];
  resolvedAlerts: OwnedRecord[];
  notifications: AlertNotification[];
  plotsAtFieldCapacity: OwnedRecord[];
}

interface PlanningRun {
  changes: EvaluationChanges;
  today: IsoDate;
  now: Date;
}

/** Runs the rules of each plot. A rule that throws is logged and leaves its stored alerts alone. */
export async function planChanges(
  evaluations: PlotEvaluation[],
  storedAlerts: TrackedAlert[],
  now: Date,
  logger: FastifyBaseLogger,
): Promise<EvaluationChanges> {
  const changes: EvaluationChanges = {
    alerts: [],
    resolvedAlerts: [],
    notifications: [],
    plotsAtFieldCapacity: [],
  };
  const run = { changes, today: toIndiaDate(now), now };
  const farmIdsByPlotId = new Map(evaluations.map(({ scope: { plot } }) => [plot.id, plot.farmId]));
  const alertsByFarmId = groupBy(storedAlerts, ({ plotId }) => farmIdsByPlotId.get(plotId));

  for (const [index, evaluation] of evaluations.entries()) {
    const { farm, plot, alertTypes, isAtFieldCapacity } = evaluation.scope;
    if (isAtFieldCapacity && plot.lastFieldCapacityDate !== run.today) {
      changes.plotsAtFieldCapacity.push({ id: plot.id, userId: farm.userId });
    }
    for (const type of alertTypes) {
      try {
        addAlertChanges(run, evaluation, type, alertsByFarmId[farm.id] ?? []);
      } catch (error) {
        logger.error({ err: error, plotId: plot.id, type }, 'rule evaluation failed');
      }
    }
    if ((index + 1) % PLOTS_PER_YIELD === 0) await setImmediate();
  }
  return changes;
}

function addAlertChanges(
  { changes, today, now }: PlanningRun,
  { scope, conditions }: PlotEvaluation,
  type: AlertType,
  farmAlerts: TrackedAlert[],
): void {
  const { id: farmId, userId } = scope.farm;
  const plotId = scope.plot.id;
  const farmHistory = farmAlerts.filter((alert) => alert.type === type);
  const history = farmHistory.filter((alert) => alert.plotId === plotId);
  const ruleResult = applyRules({ type, conditions, history, today, now });
  const { alertToSave, resolvedAlertIds } = reconcileAlerts(ruleResult, history);
  changes.resolvedAlerts.push(...resolvedAlertIds.map((id) => ({ id, userId })));
  if (alertToSave === null) return;

  const alertId = getAlertId(plotId, type, alertToSave.date);
  // Weather is notified once per farm, so every plot's earlier alerts count.
  const { deliverAt, lastNotifiedDate } = planNotification(
    alertToSave,
    type === 'weather' ? farmHistory : history,
    now,
  );
  changes.alerts.push({ ...alertToSave, id: alertId, userId, plotId, type, lastNotifiedDate });
  if (deliverAt) {
    const id = getAlertNotificationId({ farmId, plotId, type }, alertToSave, today);
    changes.notifications.push({ id, userId, alertId, deliverAt });
  }
}
