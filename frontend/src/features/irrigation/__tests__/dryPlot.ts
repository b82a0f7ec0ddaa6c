import { buildIrrigationStatus, buildSampleAlert, getAlertId } from '@ritumitra/domain';
import { SEED_CROPS } from '../../../../../backend/seeds';
import { buildFarm, buildPlot, getToday } from '../../../__tests__/support';

const COTTON = SEED_CROPS.find(({ id }) => id === 'cotton');

/** Returns today's alert from cotton's first rule of `type`. */
export function buildAlert(plot, type, overrides = {}) {
  const rule = COTTON.rules.find((candidate) => candidate.type === type);
  return {
    ...(rule && buildSampleAlert(rule, COTTON, new Date())),
    id: getAlertId(plot.id, type, getToday()),
    farmId: plot.farmId,
    plotId: plot.id,
    type,
    date: getToday(),
    state: 'new',
    createdAt: plot.createdAt,
    resolvedAt: null,
    revision: 1,
    ...overrides,
  };
}

/** Returns the `renderApp` options of one acre of cotton whose probe read 18% at `now`. */
export function buildDryPlot({
  now = new Date(),
  plot: plotOverrides,
  ...conditionOverrides
} = {}) {
  const farm = buildFarm();
  const plot = buildPlot(farm, plotOverrides);
  const conditions = {
    plot,
    crop: COTTON,
    latestProbeValue: { vwcPct: 18, timeMs: now.getTime() },
    irrigations: [],
    rainExclusionDates: [],
    forecast: { rainNext48hMm: 0 },
    weatherDays: new Map(),
    ...conditionOverrides,
  };
  const farmStatus = {
    items: [buildIrrigationStatus(conditions, new Map(), now)],
    nextCursor: null,
    calculatedAt: now.toISOString(),
  };
  return {
    farm,
    plot,
    records: { farms: [farm], plots: [plot] },
    routes: { [`GET /farms/${farm.id}/irrigation-status`]: farmStatus },
  };
}
