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
    const activePlots = sortBy(
      plots.filter((plot) => plot.status === 'active'),
      (plot) => farmStatus?.items.findIndex(({ plotId }) => plotId === plot.id),
    );
    return sortAdviceByUrgency(
      activePlots.map((plot) => {
        const alert = alerts[getAlertId(plot.id, 'irrigation', today)];
        const activeAlert = alert && isAlertActive(alert) ? alert : null;
        const status = farmStatus ? findPlotStatus(farmStatus, plot.id, activeAlert) : null;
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

/** Returns null when the plot has no status, or `activeAlert` was raised after it. */
function findPlotStatus(
  { items, calculatedAt }: FarmIrrigationStatus,
  plotId: string,
  activeAlert: Alert | null,
): DatedIrrigationStatus | null {
  const status = items.find((item) => item.plotId === plotId);
  if (!status || (activeAlert && activeAlert.createdAt > calculatedAt)) return null;
  return { ...status, date: toIndiaDate(new Date(calculatedAt)) };
}

function findIrrigationDose({ calculationInputs: inputs }: Alert): IrrigationDose | null {
  return inputs.kind === 'soil_sensor' || inputs.kind === 'water_balance' ? inputs.dose : null;
}
