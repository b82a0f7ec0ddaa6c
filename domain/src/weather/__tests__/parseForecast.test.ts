import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { ForecastFormatError, mergeCellWeather, parseForecast } from '..';

function buildResponse({ hourly = {}, units = {}, ...fields } = {}) {
  return {
    latitude: 20,
    longitude: 73.8,
    elevation: 560,
    utc_offset_seconds: 0,
    hourly_units: {
      temperature_2m: '°C',
      relative_humidity_2m: '%',
      precipitation: 'mm',
      wind_speed_10m: 'km/h',
      ...units,
    },
    hourly: {
      time: [Date.parse('2026-09-11T00:00Z') / 1000],
      temperature_2m: [50],
      relative_humidity_2m: [70],
      precipitation: [1],
      wind_speed_10m: [10],
      ...hourly,
    },
    ...fields,
  };
}

const parseFirstHour = (options) => parseForecast(buildResponse(options))[0].hourly[0];

describe('parseForecast', () => {
  it('reads absent probability and cloud cover as null', () => {
    expect(parseFirstHour()).toEqual({
      time: '2026-09-11T00:00:00.000Z',
      tempC: 50,
      rhPct: 70,
      precipMm: 1,
      precipProbPct: null,
      windKmh: 10,
      cloudCoverPct: null,
    });
  });

  it('keeps the order of several locations', () => {
    const forecasts = parseForecast([buildResponse({ latitude: 28 }), buildResponse()]);
    expect(forecasts.map(({ lat }) => lat)).toEqual([28, 20]);
  });

  it.each([
    [{ temperature_2m: '°F' }, { tempC: 10 }],
    [{ precipitation: 'inch' }, { precipMm: 25.4 }],
    [{ wind_speed_10m: 'm/s' }, { windKmh: 36 }],
    [{ wind_speed_10m: 'mp/h' }, { windKmh: 16.09 }],
    [{ wind_speed_10m: 'kn' }, { windKmh: 18.52 }],
  ])('converts %o', (units, expected) => {
    expect(parseFirstHour({ units })).toMatchObject(expected);
  });

  it.each([
    ['2026-09-11T00:00', 19_800, '2026-09-10T19:00:00.000Z'],
    [Date.parse('2026-09-10T18:30Z') / 1000, 19_800, '2026-09-10T19:00:00.000Z'],
    ['2026-09-11T00:00', 7200, '2026-09-10T22:00:00.000Z'],
    ['2026-09-11 00:00', 0, '2026-09-11T00:00:00.000Z'],
  ])('places the label %s at offset %i on its UTC hour', (time, offset, expected) => {
    expect(parseFirstHour({ utc_offset_seconds: offset, hourly: { time: [time] } }).time).toBe(
      expected,
    );
  });

  it.each([null, -9999])('reads the temperature %s as null', (value) => {
    expect(parseFirstHour({ hourly: { temperature_2m: [value] } }).tempC).toBeNull();
  });

  it.each([
    [
      'hourly.precipitation: the variable is missing',
      buildResponse({ hourly: { precipitation: undefined } }),
    ],
    [
      'hourly.precipitation: expected 1 values, received 2',
      buildResponse({ hourly: { precipitation: [0, 0] } }),
    ],
    ['unsupported unit "K"', buildResponse({ units: { temperature_2m: 'K' } })],
    ['1.latitude', [buildResponse(), buildResponse({ latitude: 200 })]],
    [
      'no valid value',
      buildResponse({
        hourly: {
          temperature_2m: [null],
          relative_humidity_2m: [null],
          precipitation: [null],
          wind_speed_10m: [null],
        },
      }),
    ],
    ['Latitude must be in range', { error: true, reason: 'Latitude must be in range' }],
  ])('refuses with the cause "%s"', (expectedMessage, json) => {
    expect(() => parseForecast(json)).toThrow(expectedMessage);
  });

  it('gives finite summaries or a format error for any corrupted response', () => {
    const values = fc.oneof(fc.jsonValue(), fc.tuple(fc.double()), fc.tuple(fc.integer()));
    const variableNames = fc.constantFrom(...Object.keys(buildResponse().hourly));
    const responses = fc.oneof(
      fc.jsonValue(),
      fc
        .dictionary(variableNames, values, { maxKeys: 2 })
        .map((hourly) => buildResponse({ hourly })),
    );
    const isHandled = (json) => {
      try {
        return parseForecast(json)
          .flatMap(
            (forecast) =>
              mergeCellWeather(
                { hourly: [], days: [] },
                forecast,
                new Date(forecast.hourly[0].time),
              ).days,
          )
          .every((day) => Number.isFinite(day.precipMm ?? 0));
      } catch (error) {
        return error instanceof ForecastFormatError;
      }
    };
    expect(
      fc.check(fc.property(responses, isHandled), { seed: 1, numRuns: 1000 }).counterexample,
    ).toBeNull();
  });
});
