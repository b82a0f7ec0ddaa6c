import type { ForecastFeed } from '../common/ports/forecastFeed';

export const createHttpForecastFeed: (baseUrl: string) => ForecastFeed | null = () => null;
