import {
  areaAcresSchema,
  type Farm,
  type IsoDate,
  type Plot,
  plotSchema,
  soilRatingsSchema,
  suggestSeason,
} from '@ritumitra/domain';
import round from 'lodash/round';
import sumBy from 'lodash/sumBy';
import type { Control } from 'react-hook-form';
import { z } from 'zod';
import { createNumberInputSchema, createOptionalNumberInputSchema } from '../../components/forms';

const { shape } = plotSchema;
const MEDIUM_SOIL_RATINGS = soilRatingsSchema.parse({});

export const plotFormSchema = z
  .object({
    // Empty until a crop is chosen. The API's own message for that is not translated.
    cropId: z.string().min(1),
    sowingDate: shape.sowingDate,
    areaAcres: createNumberInputSchema(areaAcresSchema),
    /** Null follows the sowing date. */
    season: shape.season.nullable(),
    irrigation: shape.irrigation,
    soilType: shape.soilType.unwrap(),
    wettedAreaPct: shape.wettedAreaPct.unwrap(),
    lastIrrigationDate: shape.lastIrrigationDate.unwrap(),
    name: shape.name.unwrap().unwrap(),
    pumpFlowLpm: createOptionalNumberInputSchema(shape.pumpFlowLpm.unwrap().unwrap()),
    usesSoilMoistureSensor: z.boolean(),
    hasSoilCard: z.boolean(),
    soilRatings: soilRatingsSchema,
  })
  .transform(({ hasSoilCard, ...values }) => ({
    ...values,
    name: values.name || null,
    season: values.season ?? suggestSeason(values.sowingDate),
    soilRatings: hasSoilCard ? values.soilRatings : null,
  }));

export type PlotFormValues = z.input<typeof plotFormSchema>;
export type PlotFormOutput = z.output<typeof plotFormSchema>;
export type PlotFormControl = Control<PlotFormValues, unknown, PlotFormOutput>;

/** A new plot starts with the farm's unplanted area and the method of its newest plot. */
export function buildNewPlotValues(farm: Farm, farmPlots: Plot[], today: IsoDate): PlotFormValues {
  const activePlots = farmPlots.filter((plot) => plot.status === 'active');
  const unplantedAcres = round(farm.areaAcres - sumBy(activePlots, 'areaAcres'), 2);
  return {
    cropId: '',
    sowingDate: today,
    areaAcres: unplantedAcres > 0 ? String(unplantedAcres) : '',
    season: null,
    irrigation: farmPlots[0]?.irrigation ?? 'flood',
    soilType: null,
    wettedAreaPct: null,
    lastIrrigationDate: null,
    name: '',
    pumpFlowLpm: '',
    // One sensor describes one plot.
    usesSoilMoistureSensor: !activePlots.some((plot) => plot.usesSoilMoistureSensor),
    hasSoilCard: false,
    soilRatings: MEDIUM_SOIL_RATINGS,
  };
}

export function toPlotFormValues(plot: Plot): PlotFormValues {
  return {
    ...plot,
    areaAcres: String(plot.areaAcres),
    season: plot.season === suggestSeason(plot.sowingDate) ? null : plot.season,
    name: plot.name ?? '',
    pumpFlowLpm: String(plot.pumpFlowLpm ?? ''),
    hasSoilCard: plot.soilRatings !== null,
    soilRatings: plot.soilRatings ?? MEDIUM_SOIL_RATINGS,
  };
}
