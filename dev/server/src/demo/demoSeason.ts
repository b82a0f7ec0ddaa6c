import { randomUUID } from 'node:crypto';
import {
  type ActivityInput,
  addDays,
  type CalendarTask,
  type IsoDate,
  type Page,
  type Plot,
  type PlotInput,
  suggestSeason,
} from '@ritumitra/domain';
import type { ApiClient } from '../apiClient';

/** `day` counts from sowing. */
type DemoActivity = Partial<ActivityInput> & { day: number };
type DemoPlot = Partial<PlotInput> & { ageDays: number; activities: DemoActivity[] };

const STATION_FARM_PLOTS: DemoPlot[] = [
  {
    cropId: 'cotton',
    ageDays: 58,
    areaAcres: 1,
    irrigation: 'flood',
    pumpFlowLpm: 500,
    activities: [
      {
        day: 0,
        type: 'sowing',
        cost: 3400,
        inputQty: 900,
        inputUnit: 'g',
        notes: 'Two packets of seed',
      },
      { day: 0, type: 'fertilising', cost: 2900, inputQty: 2, inputUnit: 'bag' },
      { day: 20, type: 'weeding', cost: 2400, notes: 'Six workers for a day' },
      { day: 30, type: 'fertilising', cost: 420, inputQty: 35, inputUnit: 'kg', notes: 'Urea' },
      { day: 33, type: 'irrigation', cost: 350, inputQty: 190_000, inputUnit: 'L' },
      { day: 44, type: 'spraying', cost: 1150 },
      { day: 47, type: 'irrigation', cost: 350, inputQty: 200_000, inputUnit: 'L' },
    ],
  },
  {
    cropId: 'onion',
    ageDays: 40,
    areaAcres: 1.5,
    irrigation: 'sprinkler',
    soilType: 'black',
    usesSoilMoistureSensor: false,
    activities: [
      { day: 0, type: 'sowing', cost: 16_500, notes: 'Seedlings and planting' },
      { day: 0, type: 'fertilising', cost: 4200, inputQty: 3, inputUnit: 'bag' },
      { day: 28, type: 'weeding', cost: 3600 },
      { day: 32, type: 'irrigation', cost: 200, inputQty: 120_000, inputUnit: 'L' },
      { day: 36, type: 'irrigation', cost: 200, inputQty: 120_000, inputUnit: 'L' },
      { day: 40, type: 'irrigation', cost: 250, inputQty: 200_000, inputUnit: 'L' },
    ],
  },
  {
    cropId: 'soybean',
    ageDays: 190,
    areaAcres: 2,
    irrigation: 'rainfed',
    soilType: 'black',
    activities: [
      { day: 0, type: 'sowing', cost: 7800, inputQty: 60, inputUnit: 'kg' },
      { day: 0, type: 'fertilising', cost: 4600, inputQty: 3, inputUnit: 'bag' },
      { day: 21, type: 'weeding', cost: 3200 },
      { day: 100, type: 'harvesting', cost: 7000, inputQty: 17, inputUnit: 'quintal' },
    ],
  },
];

const FORECAST_FARM_PLOTS: DemoPlot[] = [
  {
    cropId: 'tomato',
    ageDays: 24,
    areaAcres: 0.5,
    irrigation: 'drip',
    soilType: 'red',
    wettedAreaPct: 40,
    pumpFlowLpm: 150,
    activities: [
      { day: 0, type: 'sowing', cost: 6200, notes: 'Nursery seedlings' },
      { day: 18, type: 'irrigation', cost: 60, inputQty: 16_000, inputUnit: 'L' },
      { day: 22, type: 'other', cost: 5400, notes: 'Bamboo stakes and twine' },
      { day: 23, type: 'weeding', cost: 900 },
    ],
  },
];

/** Gives `farmer` two farms in mid-season. Returns the cotton plot, whose farm takes the station. */
export async function createDemoSeason(farmer: ApiClient, today: IsoDate): Promise<Plot> {
  async function createFarm(farm: object, plots: DemoPlot[]): Promise<Plot[]> {
    const farmId = randomUUID();
    await farmer.request('PUT', `/farms/${farmId}`, farm);
    return Promise.all(plots.map((plot) => createPlot(farmer, { ...plot, farmId }, today)));
  }

  await createFarm(
    { name: 'Well field', lat: 20.17, lon: 73.99, areaAcres: 1 },
    FORECAST_FARM_PLOTS,
  );
  const [cottonPlot] = await createFarm(
    { name: 'Wadi farm', lat: 19.87, lon: 74.02, areaAcres: 4.5 },
    STATION_FARM_PLOTS,
  );
  if (!cottonPlot) throw new Error('STATION_FARM_PLOTS is empty');
  return cottonPlot;
}

async function createPlot(
  farmer: ApiClient,
  { ageDays, activities, ...fields }: DemoPlot,
  today: IsoDate,
): Promise<Plot> {
  const sowingDate = addDays(today, -ageDays);
  const body = { ...fields, sowingDate, season: suggestSeason(sowingDate) };
  const url = `/plots/${randomUUID()}`;

  // The plot stays closed while its history is entered, so that half a history raises no alert.
  const plot = await farmer.request<Plot>('PUT', url, {
    ...body,
    status: 'harvested',
    updatedAt: `${sowingDate}T04:00:00Z`,
  });
  for (const { day, ...activity } of activities) {
    await farmer.request('PUT', `/activities/${randomUUID()}`, {
      ...activity,
      plotId: plot.id,
      date: addDays(sowingDate, day),
    });
  }

  const { items: tasks } = await farmer.request<Page<CalendarTask>>(
    'GET',
    `/tasks?plotId=${plot.id}`,
  );
  for (const task of tasks.filter(({ dueDate }) => dueDate < addDays(today, -3))) {
    await farmer.request('PUT', `/tasks/${task.id}`, {
      ...task,
      done: true,
      updatedAt: `${task.dueDate}T11:00:00Z`,
    });
  }

  const isHarvested = activities.some(({ type }) => type === 'harvesting');
  return isHarvested ? plot : farmer.request<Plot>('PUT', url, body);
}
