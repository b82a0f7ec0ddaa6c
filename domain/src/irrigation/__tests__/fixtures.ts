import {
  DEFAULT_IRRIGATION_FORMULA,
  DEFAULT_NUTRITION_FORMULA,
  HOUR_MS,
  addDays,
  ruleSchema,
} from '../..';
import { NOW, TODAY } from '../../weather/__tests__/fixtures';

export { NOW, TODAY };

export function buildRule(type, condition = {}, fields = {}) {
  const formulas = { irrigation: DEFAULT_IRRIGATION_FORMULA, nutrition: DEFAULT_NUTRITION_FORMULA };
  return ruleSchema.parse({
    id: `cotton-${type}`,
    cropId: 'cotton',
    stageKey: 'seedling',
    type,
    condition,
    actionText: { en: 'Follow the guide.' },
    quantityFormula: formulas[type] ?? '',
    ...fields,
  });
}

export function buildPestRule(pestKey, condition = {}) {
  return buildRule('pest', {
    trigger: 'leaf_wetness',
    pestKey,
    names: { en: pestKey },
    symptoms: { en: 'Look for spots.' },
    ...condition,
  });
}

export const NUTRITION_RULE = buildRule('nutrition', {
  irrigatedKgPerAcre: { nitrogen: 20, phosphorus: 10, potassium: 0 },
  rainfedKgPerAcre: { nitrogen: 12, phosphorus: 0, potassium: 0 },
});

/** For its first 30 days Kc is 0.5 and the default soil holds 39 mm. */
export const CROP = {
  id: 'cotton',
  names: { en: 'Cotton', hi: 'कपास' },
  stages: [
    { key: 'seedling', startDay: 0, endDay: 49, names: { en: 'Seedling' } },
    { key: 'flowering', startDay: 50, endDay: 150, names: { en: 'Flowering' } },
  ],
  waterUse: {
    initialDays: 30,
    developmentDays: 40,
    midDays: 50,
    lateDays: 30,
    kcInitial: 0.35,
    kcMid: 1.2,
    kcEnd: 0.6,
    maxRootDepthM: 1,
    dryOffDays: 15,
    isPonded: false,
  },
};

/** Returns one flood-irrigated acre under dry weather with an ET0 of 5 mm. */
export function buildConditions({
  now = NOW,
  cropDay = 10,
  vwcPct,
  probeAgeHours = 0,
  plot,
  waterUse,
  rules = [buildRule('irrigation')],
  forecast,
  rainByDate = {},
  ...fields
} = {}) {
  const dates = Array.from({ length: 210 }, (_, index) => addDays(TODAY, index - 200));
  return {
    plot: {
      id: 'plot',
      farmId: 'farm',
      cropId: 'cotton',
      sowingDate: addDays(TODAY, -cropDay),
      areaAcres: 1,
      irrigation: 'flood',
      status: 'active',
      soilType: null,
      wettedAreaPct: null,
      lastIrrigationDate: null,
      lastFieldCapacityDate: null,
      pumpFlowLpm: null,
      usesSoilMoistureSensor: true,
      soilRatings: null,
      ...plot,
    },
    crop: { ...CROP, waterUse: { ...CROP.waterUse, ...waterUse }, rules },
    latestProbeValue:
      vwcPct === undefined ? null : { vwcPct, timeMs: now.getTime() - probeAgeHours * HOUR_MS },
    irrigations: [],
    rainExclusionDates: [],
    forecast:
      forecast === null
        ? null
        : { rainNext48hMm: 0, rainTodayMm: 0, hazards: [], last24Hours: [], ...forecast },
    weatherDays: new Map(
      dates.map((date) => [date, { et0Mm: 5, precipMm: rainByDate[date] ?? 0 }]),
    ),
    canopyReadings: [],
    ...fields,
  };
}

export function buildIrrigation(dayOffset, inputQty = null, inputUnit = 'L') {
  return { id: 'irrigation', date: addDays(TODAY, dayOffset), inputQty, inputUnit };
}

/** Returns a reading every half hour from `durationHours` before `now` to `now`. */
export function buildCanopyReadings(durationHours, values = {}, now = NOW) {
  return Array.from({ length: durationHours * 2 + 1 }, (_, index) => ({
    timeMs: now.getTime() - (durationHours - index / 2) * HOUR_MS,
    leafWetness: 12,
    airTempC: 25,
    ...values,
  }));
}
