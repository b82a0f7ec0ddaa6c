export interface ForecastTables {
  forecastCells: {
    /** The result of `getCellId`. */
    id: number;
    /** A new UUID on every write. Processes cache a cell under it. */
    version: string;
    /** When future hours were last received; the epoch if never. */
    fetchedAt: Date;
    /** The last stored hour. The forecast is current until then. */
    coveredUntil: Date;
    attribution: string;
    /** `hourly` and `days` are written by `encodeCellWeather`. */
    hourly: string;
    days: string;
  };
}
