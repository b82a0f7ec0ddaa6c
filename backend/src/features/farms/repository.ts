import type { Farm, Page, PageQuery } from '@ritumitra/domain';
import type { Database, Row, UserWrite } from '../../common/database';
import { fetchPageById } from '../../common/pagination';

function selectFarms(database: Database, userId: string) {
  return database
    .selectFrom('farms')
    .leftJoin('stations', 'stations.farmId', 'farms.id')
    .selectAll('farms')
    .select('stations.id as stationId')
    .where('farms.userId', '=', userId);
}

function toFarm(row: Row<'farms'> & { stationId: number | null }): Farm {
  return {
    ...row,
    stationId: row.stationId?.toString() ?? null,
    updatedAt: row.updatedAt.toISOString(),
  };
}

function toFarmRow({ stationId, rainExclusionDates, updatedAt, ...columns }: Farm) {
  return {
    ...columns,
    rainExclusionDates: JSON.stringify(rainExclusionDates),
    updatedAt: new Date(updatedAt),
  };
}

export async function findFarms(
  database: Database,
  userId: string,
  ids: string[],
): Promise<Farm[]> {
  const rows = await selectFarms(database, userId).where('farms.id', 'in', ids).execute();
  return rows.map(toFarm);
}

export function listFarms(
  database: Database,
  userId: string,
  page: PageQuery,
): Promise<Page<Farm>> {
  return fetchPageById(selectFarms(database, userId), 'farms.id', page, toFarm);
}

export async function countFarms(database: Database, userId: string): Promise<number> {
  const { farmCount } = await database
    .selectFrom('farms')
    .select((eb) => eb.fn.countAll<number>().as('farmCount'))
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow();
  return farmCount;
}

export async function insertFarm({ transaction }: UserWrite, farm: Farm): Promise<void> {
  await transaction.insertInto('farms').values(toFarmRow(farm)).execute();
}

export async function updateFarm({ transaction }: UserWrite, farm: Farm): Promise<void> {
  await transaction.updateTable('farms').set(toFarmRow(farm)).where('id', '=', farm.id).execute();
}
