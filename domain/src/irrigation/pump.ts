import type { IrrigationMethod, Plot } from '../schemas/plot';

/** The share of pumped water that reaches the roots. */
export const IRRIGATION_EFFICIENCIES: Record<IrrigationMethod, number | null> = {
  flood: 0.6,
  sprinkler: 0.75,
  drip: 0.9,
  rainfed: null,
};

export const DRUM_LITRES = 200;

type PumpedPlot = Pick<Plot, 'irrigation' | 'pumpFlowLpm'>;

/** Returns the litres a minute that reach the roots, or null when the plot has no pump flow. */
export function calculateNetFlowLpm({ irrigation, pumpFlowLpm }: PumpedPlot): number | null {
  const efficiency = IRRIGATION_EFFICIENCIES[irrigation];
  return efficiency === null || pumpFlowLpm === null ? null : efficiency * pumpFlowLpm;
}

export function calculatePumpMinutes(litres: number, plot: PumpedPlot): number | null {
  const netFlowLpm = calculateNetFlowLpm(plot);
  return netFlowLpm === null ? null : Math.max(1, Math.round(litres / netFlowLpm));
}

/** Returns the flow of a pump that fills a drum of `DRUM_LITRES` in `fillSeconds`. */
export function calculateDrumFlowLpm(fillSeconds: number): number {
  if (!(fillSeconds > 0)) {
    throw new RangeError(`fillSeconds must be greater than 0, received ${fillSeconds}`);
  }
  return Math.round((DRUM_LITRES * 60) / fillSeconds);
}
