import type { Feature } from '../../common/feature';
import type { Farm } from '@ritumitra/domain';
import type { ServerContext } from '../../common/context';

/** Requests the forecast of a farm whose cell has none. Never rejects. */
export const fetchMissingForecast: (context: ServerContext, farm: Farm) => Promise<void> = () =>
  Promise.resolve();

export const weatherFeature: Feature = {};
