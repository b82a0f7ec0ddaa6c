import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { type ApiClient, FixedForecastFeed } from '@ritumitra/dev-server';
import { type Farm, HOUR_MS, toIndiaDate } from '@ritumitra/domain';
import type { TestApi } from '../support/servers';
import { createFarm, createPlot, createStation, createUserWithProfile } from '../support/testData';

const PHOTO_FILE_NAMES = ['cotton-practice.webp', 'chilli-practice.webp'];

/** Creates a farmer with what the demo lacks: a weather alert, a stale station and photos. */
export async function createEdgeCaseFarmer(api: TestApi): Promise<ApiClient> {
  const farmer = await createUserWithProfile(api, 'farmer');
  const farm = await createFarmWithWindForecast(api, farmer);
  const station = await createStation(api, farmer, farm);
  await station.postReading({ soilMoistureVwc: 24, airTempC: 31, rhPct: 58 }, 3 * HOUR_MS);
  await createPlot(farmer, { farmId: farm.id, sowingDate: toIndiaDate(api.context.clock.now()) });
  await createQuestionWithPhotos(farmer);
  return farmer;
}

async function createFarmWithWindForecast(api: TestApi, farmer: ApiClient): Promise<Farm> {
  const feed = api.context.forecastFeed;
  if (!(feed instanceof FixedForecastFeed))
    throw new Error('forecastFeed: expected a FixedForecastFeed');

  feed.getOverrides = ({ dayOffset }) => (dayOffset === 1 ? { windKmh: 48 } : {});
  // A forecast cell of its own, so that the other farms keep their weather.
  const farm = await createFarm(farmer, { lat: 16.3, lon: 80.45 });
  await farmer.request('GET', `/farms/${farm.id}/weather`);
  feed.getOverrides = () => ({});
  return farm;
}

async function createQuestionWithPhotos(farmer: ApiClient): Promise<void> {
  const question = { id: randomUUID(), cropId: 'cotton', text: 'What is eating these leaves?' };
  await farmer.request('POST', '/questions', question);

  for (const fileName of PHOTO_FILE_NAMES) {
    const photo = await readFile(new URL(`../../server/media/${fileName}`, import.meta.url));
    const form = new FormData();
    form.append('id', randomUUID());
    form.append('photo', new Blob([photo]), fileName);
    await farmer.request('POST', `/questions/${question.id}/photos`, form);
  }
}
