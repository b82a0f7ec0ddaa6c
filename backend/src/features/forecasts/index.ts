export { findFarmCellIds, findFarmCells, findFarmIdsInCells } from './farmCellRepository';
export { type FarmLocation, findForecasts } from './readForecasts';
export { findFreshCellIds, type ForecastCell, listCellTimes } from './repository';
export { storeForecasts } from './storeForecasts';
