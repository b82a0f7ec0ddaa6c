import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { FixedForecastFeed } from '@ritumitra/dev-server';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { createPlot, createTestServer, FARM_BODY, listItems } from '../../../__tests__/support';
import { runImportForecast } from '../../../cli/importForecast';

async function createImportFarm() {
  const {
    context,
    clock,
    createUser,
    photoDirectory: temporaryDirectory,
  } = await createTestServer({ forecastFeed: null });
  const farmer = await createUser();
  const { farmId } = await createPlot(farmer);
  const feed = new FixedForecastFeed(clock);

  async function importFiles(...contents) {
    const filePaths = contents.map((_content, index) => join(temporaryDirectory, `${index}.json`));
    await Promise.all(filePaths.map((filePath, index) => writeFile(filePath, contents[index])));
    await runImportForecast(context, filePaths);
  }

  return {
    farmer,
    feed,
    importFiles,
    forecastJson: JSON.stringify(await feed.fetchForecasts([FARM_BODY])),
    getWeatherStatus: async () => (await farmer.get(`/farms/${farmId}/weather`)).status,
  };
}

describe('import-forecast', () => {
  beforeEach(() => {
    for (const method of ['log', 'warn', 'error']) vi.spyOn(console, method).mockReturnValue();
  });
  afterEach(() => vi.restoreAllMocks());

  it('reports what it stored', async () => {
    const { importFiles, forecastJson } = await createImportFarm();
    await importFiles(forecastJson);
    expect(console.log.mock.calls.flat()).toEqual([
      expect.stringContaining('stored location 1 of 1'),
      expect.stringContaining('528 hours, 2026-06-30T19:00:00.000Z to 2026-07-22T18:00:00.000Z'),
      'Cells updated: 1. Farms evaluated: 1.',
    ]);
  });

  it('raises alerts for a farm two cells from the imported location', async () => {
    const { importFiles, feed, farmer } = await createImportFarm();
    feed.getOverrides = () => ({ windKmh: 50 });
    await importFiles(JSON.stringify(await feed.fetchForecasts([{ lat: 20.2, lon: 73.8 }])));
    expect(await listItems(farmer, '/alerts?type=weather')).toHaveLength(1);
  });

  it('reads a file that starts with a byte order mark', async () => {
    const { importFiles, forecastJson, getWeatherStatus } = await createImportFarm();
    await importFiles(`\ufeff${forecastJson}`);
    expect(await getWeatherStatus()).toBe(200);
  });

  it('names the file and the variable that it lacks', async () => {
    const { importFiles, forecastJson } = await createImportFarm();
    await expect(
      importFiles(forecastJson.replaceAll('wind_speed_10m', 'wind_speed_80m')),
    ).rejects.toThrow('Files refused');
    expect(console.error.mock.lastCall[0]).toMatch(/0\.json: refused: .*wind_speed_10m/);
  });

  it('stores nothing of a file with one invalid location', async () => {
    const { importFiles, forecastJson, getWeatherStatus } = await createImportFarm();
    await expect(importFiles(`[${forecastJson}, {}]`)).rejects.toThrow('Files refused');
    expect(await getWeatherStatus()).toBe(503);
  });

  it('imports the file after a refused one', async () => {
    const { importFiles, forecastJson, getWeatherStatus } = await createImportFarm();
    await expect(importFiles('<html>', forecastJson)).rejects.toThrow('Files refused: 1 of 2.');
    expect(await getWeatherStatus()).toBe(200);
  });
});
