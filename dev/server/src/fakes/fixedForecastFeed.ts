import type { Clock, ForecastFeed } from '@ritumitra/backend';
import {
  type GeoLocation,
  getIndiaDayStart,
  HOUR_MS,
  type HourlyWeather,
  toIndiaDate,
} from '@ritumitra/domain';

type HourValues = Omit<HourlyWeather, 'time'>;

/** `dayOffset` is 0 today. `hour` is the clock hour in India: 6 for the value of 06:30. */
interface ForecastHour {
  dayOffset: number;
  hour: number;
}

const PAST_DAY_COUNT = 14;
const FORECAST_DAY_COUNT = 8;

const FAIR_DAY = {
  minTempC: 24,
  maxTempC: 33,
  rainMm: 0,
  rainChancePct: 10,
  maxWindKmh: 12,
  cloudCoverPct: 35,
};

const CHANGES_BY_DAY_OFFSET = new Map<number, Partial<typeof FAIR_DAY>>([
  [-12, { minTempC: 22, maxTempC: 29, rainMm: 12, rainChancePct: 75, cloudCoverPct: 85 }],
  [1, { minTempC: 23, maxTempC: 32, rainChancePct: 20, cloudCoverPct: 80 }],
  [2, { maxTempC: 34, maxWindKmh: 22 }],
  [3, { minTempC: 22, maxTempC: 28, rainMm: 18, rainChancePct: 80, cloudCoverPct: 85 }],
  [4, { minTempC: 22, maxTempC: 29, rainMm: 4, rainChancePct: 50, cloudCoverPct: 75 }],
  [5, { minTempC: 23, maxTempC: 31, rainChancePct: 20, cloudCoverPct: 50 }],
  [6, { rainChancePct: 5, cloudCoverPct: 15 }],
]);

const RAIN_SHARE_BY_HOUR = new Map([
  [13, 0.1],
  [14, 0.2],
  [15, 0.35],
  [16, 0.2],
  [17, 0.1],
  [18, 0.05],
]);

/** Returns the same 22 days of Open-Meteo JSON for any location, dated from the clock's today. */
export class FixedForecastFeed implements ForecastFeed {
  /** A test assigns this to replace some of the fixed values. */
  getOverrides: (forecastHour: ForecastHour) => Partial<HourValues> = () => ({});

  constructor(private readonly clock: Clock) {}

  fetchForecasts(locations: GeoLocation[]): Promise<unknown> {
    const hourly = this.buildHourlySeries();
    const forecasts = locations.map(({ lat, lon }) => ({
      latitude: lat,
      longitude: lon,
      elevation: 500,
      utc_offset_seconds: 0,
      hourly_units: {
        time: 'unixtime',
        temperature_2m: '°C',
        relative_humidity_2m: '%',
        precipitation: 'mm',
        precipitation_probability: '%',
        wind_speed_10m: 'km/h',
        cloud_cover: '%',
      },
      hourly,
    }));
    return Promise.resolve(forecasts.length === 1 ? forecasts[0] : forecasts);
  }

  private buildHourlySeries() {
    const todayStartMs = getIndiaDayStart(toIndiaDate(this.clock.now())).getTime();
    const hours = Array.from({ length: (PAST_DAY_COUNT + FORECAST_DAY_COUNT) * 24 }, (_, index) => {
      const forecastHour = { dayOffset: Math.floor(index / 24) - PAST_DAY_COUNT, hour: index % 24 };
      return {
        timeMs: todayStartMs + (index - PAST_DAY_COUNT * 24 + 0.5) * HOUR_MS,
        ...buildHourValues(forecastHour),
        ...this.getOverrides(forecastHour),
      };
    });
    return {
      time: hours.map(({ timeMs }) => timeMs / 1000),
      temperature_2m: hours.map(({ tempC }) => tempC),
      relative_humidity_2m: hours.map(({ rhPct }) => rhPct),
      precipitation: hours.map(({ precipMm }) => precipMm),
      precipitation_probability: hours.map(({ precipProbPct }) => precipProbPct),
      wind_speed_10m: hours.map(({ windKmh }) => windKmh),
      cloud_cover: hours.map(({ cloudCoverPct }) => cloudCoverPct),
    };
  }
}

function buildHourValues({ dayOffset, hour }: ForecastHour): HourValues {
  const day = { ...FAIR_DAY, ...CHANGES_BY_DAY_OFFSET.get(dayOffset) };

  /** Follows a daily cosine from `nightValue` at 03:30 to `afternoonValue` at 15:30. */
  function interpolateValue(nightValue: number, afternoonValue: number, decimalCount = 0): number {
    const afternoonWeight = (1 + Math.cos(((hour - 15) * Math.PI) / 12)) / 2;
    return Number(
      (nightValue + (afternoonValue - nightValue) * afternoonWeight).toFixed(decimalCount),
    );
  }

  return {
    tempC: interpolateValue(day.minTempC, day.maxTempC, 1),
    rhPct: day.rainMm > 0 ? interpolateValue(92, 80) : interpolateValue(78, 44),
    precipMm: day.rainMm * (RAIN_SHARE_BY_HOUR.get(hour) ?? 0),
    precipProbPct: interpolateValue(day.rainChancePct * 0.75, day.rainChancePct),
    windKmh: interpolateValue(day.maxWindKmh * 0.4, day.maxWindKmh, 1),
    cloudCoverPct: interpolateValue(day.cloudCoverPct - 15, day.cloudCoverPct + 10),
  };
}
