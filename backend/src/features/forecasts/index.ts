export { getCellPeriodKey } from './cellPeriod';
export {
  findFarmCellIds,
  findFarmCells,
  findFarmIdsInCells,
  selectFarmCellVersion,
} from './farmCellRepository';
export { type FarmLocation, findForecasts } from './readForecasts';
export { countCellsByTimes, findFreshCellIds, type ForecastCell } from './repository';
export { storeForecasts } from './storeForecasts';
