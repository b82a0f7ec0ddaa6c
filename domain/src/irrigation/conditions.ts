import type { Activity } from '../schemas/activity';
import type { IsoDate } from '../schemas/common';
import type { CatalogCrop } from '../schemas/crop';
import type { Plot } from '../schemas/plot';
import type { DailySummary, ForecastDigest } from '../weather';

export type AdvisedPlot = Omit<
  Plot,
  'name' | 'season' | 'year' | 'createdAt' | 'updatedAt' | 'revision'
>;
export type AdvisedCrop = Omit<CatalogCrop, 'templates'>;
export type LoggedIrrigation = Pick<Activity, 'id' | 'date' | 'inputQty' | 'inputUnit'> & {
  loggedAt?: Date;
};

export interface ProbeValue {
  vwcPct: number;
  timeMs: number;
}

/** Everything that the irrigation rules read about one plot. */
export interface IrrigationConditions {
  plot: AdvisedPlot;
  crop: AdvisedCrop;
  /** The newest VWC of the farm's station, of any age. */
  latestProbeValue: ProbeValue | null;
  /** Ascending, from the start of yesterday. Read only for a dry probe after a recent irrigation. */
  recentProbeValues?: ProbeValue[];
  irrigations: LoggedIrrigation[];
  rainExclusionDates: IsoDate[];
  forecast: ForecastDigest | null;
  /** Stored and forecast days. */
  weatherDays: ReadonlyMap<IsoDate, Pick<DailySummary, 'precipMm' | 'et0Mm'>>;
}
