import { describe, expect, it } from 'vitest';
import { summarizeSpending } from '..';

const PLOTS = [
  { id: 'north', cropId: 'cotton', season: 'kharif', year: 2026, areaAcres: 1 },
  { id: 'south', cropId: 'cotton', season: 'kharif', year: 2026, areaAcres: 3 },
  { id: 'east', cropId: 'wheat', season: 'rabi', year: 2026, areaAcres: 2 },
  { id: 'west', cropId: 'maize', season: 'zaid', year: 2026, areaAcres: 1 },
];

function buildExpense(plotId, cost, fields = {}) {
  return { plotId, cost, date: '2026-12-31', type: 'weeding', ...fields };
}

const EXPENSES = [
  buildExpense('north', 500),
  buildExpense('south', 300, { type: 'sowing' }),
  buildExpense('east', 200),
  buildExpense('east', 700, { date: '2027-01-01' }),
];

describe('summarizeSpending', () => {
  it('totals each crop over its plots, highest first', () => {
    expect(summarizeSpending(EXPENSES, PLOTS).byCrop).toEqual([
      { cropId: 'wheat', totalPaise: 90_000, areaAcres: 2, paisePerAcre: 45_000 },
      { cropId: 'cotton', totalPaise: 80_000, areaAcres: 4, paisePerAcre: 20_000 },
    ]);
  });

  it('excludes a plot without expenses from the cost per acre', () => {
    const { byCrop } = summarizeSpending([buildExpense('north', 500)], PLOTS);
    expect(byCrop[0].paisePerAcre).toBe(50_000);
  });

  it('totals each activity type, highest first', () => {
    expect(summarizeSpending(EXPENSES, PLOTS).byType).toEqual([
      { type: 'weeding', totalPaise: 140_000 },
      { type: 'sowing', totalPaise: 30_000 },
    ]);
  });

  it('orders the seasons of a year by their start', () => {
    const { bySeason } = summarizeSpending([...EXPENSES, buildExpense('west', 1)], PLOTS);
    expect(bySeason.map(({ season }) => season)).toEqual(['zaid', 'kharif', 'rabi']);
  });

  it('adds paise without a rounding error', () => {
    const expenses = [0.1, 0.2, 1.15, 4.35].map((cost) => buildExpense('north', cost));
    expect(summarizeSpending(expenses, PLOTS).totalPaise).toBe(580);
  });

  it('returns no groups when no activity has a cost', () => {
    expect(summarizeSpending([buildExpense('north', 0)], PLOTS)).toEqual({
      totalPaise: 0,
      byCrop: [],
      byType: [],
      bySeason: [],
      byYear: [],
    });
  });
});

describe('summarizeSpending for one year', () => {
  const summary = summarizeSpending(EXPENSES, PLOTS, 2027);

  it('totals the activities dated in that year', () => {
    expect(summary.totalPaise).toBe(70_000);
  });

  it('does not split Rabi at New Year', () => {
    expect(summary.bySeason).toEqual([{ season: 'rabi', year: 2026, totalPaise: 90_000 }]);
  });

  it('keeps the other years for comparison', () => {
    expect(summary.byYear).toEqual([
      { year: 2026, totalPaise: 100_000 },
      { year: 2027, totalPaise: 70_000 },
    ]);
  });
});
