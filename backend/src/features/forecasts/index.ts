export { type FarmLocation, findDailySummaries, findForecasts } from './readForecasts';
export { findFreshCellIds, type ForecastCell, listCellTimes } from './repository';
export { storeForecasts } from './storeForecasts';
