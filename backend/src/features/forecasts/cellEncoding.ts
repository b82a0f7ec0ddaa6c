import { type CellWeather, formatHourTime, HOUR_MS, type IsoDate } from '@ritumitra/domain';

// Tuples in JSON text take a quarter of the space of objects in a JSON column.

type Value = number | null;
type HourTuple = [epochHour: number, Value, Value, Value, Value, Value, Value];
type DayTuple = [date: IsoDate, valueCount: number, Value, Value, Value, Value];

interface EncodedCellWeather {
  hourly: string;
  days: string;
}

export function encodeCellWeather({ hourly, days }: CellWeather): EncodedCellWeather {
  const hourTuples = hourly.map((hour): HourTuple => [
    Date.parse(hour.time) / HOUR_MS,
    hour.tempC,
    hour.rhPct,
    hour.precipMm,
    hour.precipProbPct,
    hour.windKmh,
    hour.cloudCoverPct,
  ]);
  const dayTuples = days.map((day): DayTuple => [
    day.date,
    day.valueCount,
    day.minTempC,
    day.maxTempC,
    day.precipMm,
    day.et0Mm,
  ]);
  return { hourly: JSON.stringify(hourTuples), days: JSON.stringify(dayTuples) };
}

export function decodeCellWeather(encoded: EncodedCellWeather): CellWeather {
  const hourTuples = JSON.parse(encoded.hourly) as HourTuple[];
  const dayTuples = JSON.parse(encoded.days) as DayTuple[];
  return {
    hourly: hourTuples.map(
      ([epochHour, tempC, rhPct, precipMm, precipProbPct, windKmh, cloudCoverPct]) => ({
        time: formatHourTime(epochHour),
        tempC,
        rhPct,
        precipMm,
        precipProbPct,
        windKmh,
        cloudCoverPct,
      }),
    ),
    days: dayTuples.map(([date, valueCount, minTempC, maxTempC, precipMm, et0Mm]) => ({
      date,
      valueCount,
      minTempC,
      maxTempC,
      precipMm,
      et0Mm,
    })),
  };
}
