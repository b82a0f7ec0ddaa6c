import range from 'lodash/range.js';
import round from 'lodash/round.js';
import { DAY_MS, HOUR_MS, MINUTE_MS, getIndiaDayStart, toIndiaDate } from '../dates';
import type { ChartRange, ReadingSeries, SensorField } from '../schemas/station';

const CHART_SCALES: Record<ChartRange, { durationMs: number; intervalMs: number }> = {
  '24h': { durationMs: DAY_MS, intervalMs: HOUR_MS },
  '7d': { durationMs: 7 * DAY_MS, intervalMs: 3 * HOUR_MS },
};

export interface ChartWindow {
  range: ChartRange;
  startMs: number;
  /** Exclusive. */
  endMs: number;
  intervalMs: number;
}

/** One interval's readings: rain summed, the other sensors averaged. */
export type IntervalAggregate = { startMs: number } & Record<SensorField, number | null>;

/** Returns whole intervals, aligned to the clock in Asia/Kolkata, that cover the range to `now`. */
export function getChartWindow(chartRange: ChartRange, now: Date): ChartWindow {
  const { durationMs, intervalMs } = CHART_SCALES[chartRange];
  const elapsedTodayMs = now.getTime() - getIndiaDayStart(toIndiaDate(now)).getTime();
  const currentStartMs = now.getTime() - (elapsedTodayMs % intervalMs);
  return {
    range: chartRange,
    startMs: currentStartMs - durationMs,
    endMs: currentStartMs + intervalMs,
    intervalMs,
  };
}

/** Returns an item for every interval of `window`, with nulls where `aggregates` has none. */
export function buildReadingSeries(
  window: ChartWindow,
  aggregates: IntervalAggregate[],
): ReadingSeries {
  const aggregatesByStart = new Map(aggregates.map((aggregate) => [aggregate.startMs, aggregate]));
  const items = range(window.startMs, window.endMs, window.intervalMs).map((startMs) => {
    const getValue = (field: SensorField) => {
      const value = aggregatesByStart.get(startMs)?.[field] ?? null;
      return value === null ? null : round(value, 2);
    };
    return {
      ts: new Date(startMs).toISOString(),
      soilMoistureVwc: getValue('soilMoistureVwc'),
      soilTempC: getValue('soilTempC'),
      leafWetness: getValue('leafWetness'),
      leafTempC: getValue('leafTempC'),
      rainMm: getValue('rainMm'),
      airTempC: getValue('airTempC'),
      rhPct: getValue('rhPct'),
    };
  });
  return { range: window.range, intervalMinutes: window.intervalMs / MINUTE_MS, items };
}
