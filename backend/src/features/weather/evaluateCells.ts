import chunk from 'lodash/chunk.js';
import sortBy from 'lodash/sortBy.js';
import type { ServerContext } from '../../common/context';
import { evaluateFarms } from '../evaluation';
import { findFarmIdsInCells } from './repository';

const CELLS_PER_QUERY = 100;

/** Evaluates the rules of every farm in `cellIds`, and returns the number of farms. */
export async function evaluateCells(context: ServerContext, cellIds: number[]): Promise<number> {
  let farmCount = 0;
  for (const batchIds of chunk(sortBy(cellIds), CELLS_PER_QUERY)) {
    const farmIds = await findFarmIdsInCells(context.database, batchIds);
    await evaluateFarms(context, farmIds);
    farmCount += farmIds.length;
  }
  return farmCount;
}
