import { evaluateFormula, type FormulaVariables } from '../formulas';
import { SQUARE_METRES_PER_ACRE } from '../numbers';
import type { IrrigationDose } from '../schemas/calculationInputs';
import type { AdvisedPlot, LoggedIrrigation } from './conditions';
import type { IrrigationParameters } from './parameters';
import { calculateNetFlowLpm, calculatePumpMinutes } from './pump';

const LITRE_UNIT_PATTERN = /^(l|ltrs?|litres?|liters?)$/i;
const HOUR_UNIT_PATTERN = /^(h|hrs?|hours?)$/i;

/** One millimetre over one square metre is one litre. */
export function toDepthMm(litres: number, plot: AdvisedPlot): number {
  return litres / (plot.areaAcres * SQUARE_METRES_PER_ACRE);
}

function toLitres(depthMm: number, plot: AdvisedPlot): number {
  return depthMm * plot.areaAcres * SQUARE_METRES_PER_ACRE;
}

/** Returns the water that raises `vwcPct` to field capacity, by the rule's formula. */
export function calculateSensorDose(
  plot: AdvisedPlot,
  { rule, soil, wettedFraction, pondingMm }: IrrigationParameters,
  vwcPct: number,
): IrrigationDose {
  const wettedAcres = plot.areaAcres * wettedFraction;
  const refillLitres = evaluateFormula(rule.quantityFormula, {
    fieldCapacityPct: soil.fieldCapacityPct,
    vwcPct,
    rootDepthM: rule.condition.rootDepthM,
    areaM2: wettedAcres * SQUARE_METRES_PER_ACRE,
    areaAcres: wettedAcres,
  } satisfies FormulaVariables<'irrigation'>);
  return buildDose(refillLitres + toLitres(pondingMm, plot), plot);
}

export function calculateBalanceDose(
  plot: AdvisedPlot,
  { maxDoseMm, pondingMm }: IrrigationParameters,
  depletionMm: number,
): IrrigationDose {
  // Rounded first, so that the depth shown to the farmer multiplies out to the litres shown.
  const depthMm = Math.min(Math.round(depletionMm * 10) / 10, maxDoseMm) + pondingMm;
  return buildDose(toLitres(depthMm, plot), plot);
}

/** Returns the litres that reached the roots. An entry without a quantity is one maximum dose. */
export function getIrrigationLitres(
  irrigation: LoggedIrrigation,
  plot: AdvisedPlot,
  { maxDoseMm, pondingMm }: IrrigationParameters,
): number {
  return getLoggedLitres(irrigation, plot) ?? toLitres(maxDoseMm + pondingMm, plot);
}

function getLoggedLitres(
  { inputQty, inputUnit }: LoggedIrrigation,
  plot: AdvisedPlot,
): number | null {
  if (inputQty === null || inputUnit === null) return null;
  if (LITRE_UNIT_PATTERN.test(inputUnit)) return inputQty;
  const netFlowLpm = calculateNetFlowLpm(plot);
  return HOUR_UNIT_PATTERN.test(inputUnit) && netFlowLpm !== null
    ? inputQty * 60 * netFlowLpm
    : null;
}

function buildDose(litres: number, plot: AdvisedPlot): IrrigationDose {
  return {
    litres: Math.round(litres),
    depthMm: Math.round(toDepthMm(litres, plot) * 10) / 10,
    pumpMinutes: calculatePumpMinutes(litres, plot),
  };
}
