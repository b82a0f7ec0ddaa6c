import groupBy from 'lodash/groupBy.js';
import orderBy from 'lodash/orderBy.js';
import sumBy from 'lodash/sumBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { getYear } from '../dates';
import { toPaise } from '../numbers';
import { type Activity, type ActivityType, activityTypeSchema } from '../schemas/activity';
import type { Plot, Season } from '../schemas/plot';

/** The order in which the seasons of one year start. */
const SEASON_ORDER: Season[] = ['zaid', 'kharif', 'rabi'];

export interface SpendingSummary {
  totalPaise: number;
  /** Highest first. */
  byCrop: { cropId: string; totalPaise: number; areaAcres: number; paisePerAcre: number }[];
  /** Highest first. */
  byType: { type: ActivityType; totalPaise: number }[];
  /** Oldest first. A season is totalled whole, so Rabi is not split at New Year. */
  bySeason: { season: Season; year: number; totalPaise: number }[];
  /** Every year, oldest first. */
  byYear: { year: number; totalPaise: number }[];
}

export function sumCostPaise(activities: Pick<Activity, 'cost'>[] = []): number {
  return sumBy(activities, (activity) => toPaise(activity.cost));
}

/** Returns the totals of the `activities` dated in `year`, or of all of them without a `year`. */
export function summarizeSpending(
  activities: Activity[],
  plots: Plot[],
  year?: number,
): SpendingSummary {
  const expenses = activities.filter((activity) => activity.cost > 0);
  const expensesByYear = groupBy(expenses, (expense) => getYear(expense.date));
  const selectedExpenses = year === undefined ? expenses : (expensesByYear[year] ?? []);
  const selectedPlotIds = new Set(selectedExpenses.map((expense) => expense.plotId));
  const selectedPlots = plots.filter((plot) => selectedPlotIds.has(plot.id));
  const seasonKeys = new Set(selectedPlots.map(getSeasonKey));
  const seasonPlots = plots.filter((plot) => seasonKeys.has(getSeasonKey(plot)));

  return {
    totalPaise: sumCostPaise(selectedExpenses),
    byCrop: sumByCrop(selectedExpenses, selectedPlots),
    byType: sumByType(selectedExpenses),
    bySeason: sumBySeason(expenses, seasonPlots),
    byYear: Object.entries(expensesByYear).map(([yearKey, yearExpenses]) => ({
      year: Number(yearKey),
      totalPaise: sumCostPaise(yearExpenses),
    })),
  };
}

function sumByCrop(expenses: Activity[], plots: Plot[]): SpendingSummary['byCrop'] {
  const expensesByPlotId = groupBy(expenses, 'plotId');
  const totals = Object.entries(groupBy(plots, 'cropId')).map(([cropId, cropPlots]) => {
    const totalPaise = sumBy(cropPlots, (plot) => sumCostPaise(expensesByPlotId[plot.id]));
    const areaAcres = sumBy(cropPlots, 'areaAcres');
    return { cropId, totalPaise, areaAcres, paisePerAcre: Math.round(totalPaise / areaAcres) };
  });
  return orderBy(totals, 'totalPaise', 'desc');
}

function sumByType(expenses: Activity[]): SpendingSummary['byType'] {
  const expensesByType = groupBy(expenses, 'type');
  const totals = activityTypeSchema.options
    .filter((type) => type in expensesByType)
    .map((type) => ({ type, totalPaise: sumCostPaise(expensesByType[type]) }));
  return orderBy(totals, 'totalPaise', 'desc');
}

function sumBySeason(expenses: Activity[], plots: Plot[]): SpendingSummary['bySeason'] {
  const seasonKeysByPlotId = new Map(plots.map((plot) => [plot.id, getSeasonKey(plot)]));
  const expensesBySeason = groupBy(expenses, (expense) => seasonKeysByPlotId.get(expense.plotId));
  const totals = uniqBy(plots, getSeasonKey).map((plot) => ({
    season: plot.season,
    year: plot.year,
    totalPaise: sumCostPaise(expensesBySeason[getSeasonKey(plot)]),
  }));
  return orderBy(totals, ['year', ({ season }) => SEASON_ORDER.indexOf(season)]);
}

function getSeasonKey({ season, year }: Plot): string {
  return `${season}:${year}`;
}
