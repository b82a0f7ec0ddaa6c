import sortBy from 'lodash/sortBy.js';
import { countDaysBetween } from '../dates';
import type { IrrigationDose } from '../schemas/calculationInputs';
import type { IsoDate, Timestamp } from '../schemas/common';
import type { IrrigationStatus } from '../schemas/irrigationStatus';
import type { AdvisedPlot, LoggedIrrigation } from './conditions';
import { findLastWatering, PROJECTION_DAYS } from './waterBalance';

/** In descending order of urgency. */
const ADVICE_KINDS = [
  'water_now',
  /** An outdated status found or expected dry soil on `date`. */
  'probably_dry',
  'wait_for_rain',
  'watered_probe_dry',
  /** Watered today, but the water balance is still below the refill point. */
  'watered_still_dry',
  /** The status is too old to tell anything about today. */
  'expired',
  'next_watering',
  /** Watered on `date`, which the status does not include yet. */
  'watered',
  /** Watered today, and logged after the probe's last dry reading. */
  'awaiting_reading',
  /** The app has no status for the plot. */
  'unavailable',
  'no_data',
  'none_today',
  'none_this_week',
  'dry_off',
  'not_sown',
] as const;
export type AdviceKind = (typeof ADVICE_KINDS)[number];

export interface CurrentAdvice {
  kind: AdviceKind;
  /** The day that `kind` refers to. */
  date: IsoDate;
  /** Set with `water_now` and `next_watering`. */
  dose: IrrigationDose | null;
}

/** A status with the day on which the server calculated it. */
export type DatedIrrigationStatus = IrrigationStatus & { date: IsoDate };

interface AdviceInputs {
  plot: AdvisedPlot;
  /** The plot's irrigation activities, unsent ones included. */
  irrigations: (LoggedIrrigation & { updatedAt: Timestamp })[];
  status: DatedIrrigationStatus | null;
  /** The dose of today's active alert. It wins, so that Home and the alert show one quantity. */
  alertDose: IrrigationDose | null;
}

/** Returns what holds `today`, given a cached status and the records that the app has since. */
export function resolveCurrentAdvice(inputs: AdviceInputs, today: IsoDate): CurrentAdvice {
  const { plot, status, alertDose } = inputs;
  if (plot.sowingDate > today) return buildAdvice('not_sown', plot.sowingDate);

  const watering = findLastWatering(inputs, today);
  const isNewWatering = status?.lastWatering
    ? watering.date > status.lastWatering.date
    : watering.date === today;
  if (watering.source === 'irrigation' && isNewWatering) {
    return buildAdvice('watered', watering.date);
  }

  if (status?.date === today) return interpretFreshStatus(status, inputs);
  if (alertDose) return buildAdvice('water_now', today, alertDose);
  return status ? interpretOutdatedStatus(status, today) : buildAdvice('unavailable', today);
}

/** The sort is stable, so equally urgent items keep the server's order. */
export function sortAdviceByUrgency<Advice extends CurrentAdvice>(items: Advice[]): Advice[] {
  return sortBy(items, ({ kind }) => ADVICE_KINDS.indexOf(kind), 'date');
}

function interpretFreshStatus(
  { status, cause, date, nextWateringDate, dose, readingTs }: DatedIrrigationStatus,
  { irrigations, alertDose }: AdviceInputs,
): CurrentAdvice {
  const sameDayIrrigation = irrigations.find((irrigation) => irrigation.date === date);
  switch (cause) {
    case 'soil_dry':
      if (status === 'wait_for_rain') return buildAdvice('wait_for_rain', date);
      return sameDayIrrigation
        ? buildAdvice('watered_still_dry', date)
        : buildAdvice('water_now', date, alertDose ?? dose);
    case 'watered_probe_dry': {
      const isReadingOlder =
        sameDayIrrigation &&
        readingTs &&
        Date.parse(readingTs) < Date.parse(sameDayIrrigation.updatedAt);
      return buildAdvice(isReadingOlder ? 'awaiting_reading' : cause, date);
    }
    case 'soil_moist':
      return nextWateringDate
        ? buildAdvice('next_watering', nextWateringDate, dose)
        : buildAdvice('none_this_week', date);
    case 'no_forecast':
      return buildAdvice('none_today', date);
    case 'not_sown':
      // The sowing date was moved back after the status was calculated.
      return buildAdvice('unavailable', date);
    default:
      return buildAdvice(cause, date);
  }
}

function interpretOutdatedStatus(
  { cause, date, nextWateringDate, dose }: DatedIrrigationStatus,
  today: IsoDate,
): CurrentAdvice {
  if (cause === 'dry_off') return buildAdvice('dry_off', today);
  if (cause === 'soil_dry') return buildAdvice('probably_dry', date);
  if (cause !== 'soil_moist') return buildAdvice('expired', date);
  if (nextWateringDate) {
    return nextWateringDate > today
      ? buildAdvice('next_watering', nextWateringDate, dose)
      : buildAdvice('probably_dry', nextWateringDate);
  }
  return countDaysBetween(date, today) <= PROJECTION_DAYS
    ? buildAdvice('none_today', today)
    : buildAdvice('expired', date);
}

function buildAdvice(
  kind: AdviceKind,
  date: IsoDate,
  dose: IrrigationDose | null = null,
): CurrentAdvice {
  return { kind, date, dose };
}
