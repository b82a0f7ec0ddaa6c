import { createSelector } from '@reduxjs/toolkit';
import {
  type Alert,
  type CurrentAdvice,
  type DatedIrrigationStatus,
  type FarmIrrigationStatus,
  getAlertId,
  type IrrigationDose,
  isAlertActive,
  type IsoDate,
  type Plot,
  resolveCurrentAdvice,
  sortAdviceByUrgency,
  toIndiaDate,
} from '@ritumitra/domain';
import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import { type RootState, selectFarmPlots, selectTables, selectWriteStatus } from '../../../store';

export interface PlotAdvice extends CurrentAdvice {
  plot: Plot;
  status: DatedIrrigationStatus | null;
  /** Today's irrigation alert, while it asks for action. */
  activeAlertId: string | null;
}

export const selectIrrigationsByPlot = createSelector(
  (state: RootState) => selectTables(state).activities,
  (activities) =>
    groupBy(
      Object.values(activities).filter(({ type }) => type === 'irrigation'),
      'plotId',
    ),
);

/** Today's advice for each of the farm's active plots, the most urgent first. */
export const selectFarmAdvice = createSelector(
  [
    selectFarmPlots,
    selectIrrigationsByPlot,
    (state: RootState) => selectTables(state).alerts,
    (_state: RootState, _farmId: string, today: IsoDate) => today,
    (_state: RootState, _farmId: string, _today: IsoDate, farmStatus?: FarmIrrigationStatus) =>
      farmStatus,
  ],
  (plots, irrigationsByPlot, alerts, today, farmStatus): PlotAdvice[] => {
    const statuses = farmStatus ? listDatedStatuses(farmStatus) : [];
    const activePlots = sortBy(
      plots.filter((plot) => plot.status === 'active'),
      (plot) => statuses.findIndex(({ plotId }) => plotId === plot.id),
    );
    return sortAdviceByUrgency(
      activePlots.map((plot) => {
        const status = statuses.find(({ plotId }) => plotId === plot.id) ?? null;
        const alert = alerts[getAlertId(plot.id, 'irrigation', today)];
        const activeAlert = alert && isAlertActive(alert) ? alert : null;
        const irrigations = irrigationsByPlot[plot.id] ?? [];
        const alertDose = activeAlert && findIrrigationDose(activeAlert);
        const advice = resolveCurrentAdvice({ plot, status, irrigations, alertDose }, today);
        return { ...advice, plot, status, activeAlertId: activeAlert?.id ?? null };
      }),
    );
  },
);

/** True while the server's advice cannot include an edit of the plot or of its farm. */
export function selectHasUnsentInputs(state: RootState, plot: Plot): boolean {
  return [plot.id, plot.farmId].some((id) => selectWriteStatus(state, id) === 'pending');
}

function listDatedStatuses({ items, calculatedAt }: FarmIrrigationStatus): DatedIrrigationStatus[] {
  const date = toIndiaDate(new Date(calculatedAt));
  return items.map((status) => ({ ...status, date }));
}

function findIrrigationDose({ calculationInputs: inputs }: Alert): IrrigationDose | null {
  return inputs.kind === 'soil_sensor' || inputs.kind === 'water_balance' ? inputs.dose : null;
}
