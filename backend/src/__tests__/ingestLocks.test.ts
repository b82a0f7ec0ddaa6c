import { sql } from 'kysely';
import sortBy from 'lodash/sortBy.js';
import { describe, expect, it, vi } from 'vitest';
import { lockUsers } from '../common/database';
import { createPlot, listItems } from './support';
import { createStationFarm, SERIAL } from './support/stationFarm';

const POLL_OPTIONS = { timeout: 20_000 };

function waitForLockStatement(database) {
  return vi.waitUntil(async () => {
    const { rows } = await sql`
      select id from information_schema.processlist
      where db = database() and id <> connection_id() and info like '%for update'
    `.execute(database);
    return rows.length > 0;
  }, POLL_OPTIONS);
}

async function listUnlockedSerials(database) {
  const query = database.selectFrom('stations').select('serial').forUpdate().skipLocked();
  return (await query.execute()).map(({ serial }) => serial).sort();
}

describe('the row locks of ingest', () => {
  it.each(['configValues', 'forecastCells'])('do not wait for a writer of %s', async (table) => {
    const { database, postReadings } = await createStationFarm();

    const response = await database.transaction().execute(async (transaction) => {
      await transaction.selectFrom(table).selectAll().forUpdate().execute();
      return postReadings({ soilMoistureVwc: 18 });
    });

    expect(response.status).toBe(200);
  });

  it('are not taken for a wrong key', async () => {
    const { database, farmer, createClient } = await createStationFarm();

    const response = await database.transaction().execute(async (transaction) => {
      await lockUsers(transaction, [farmer.user.id]);
      return createClient('wrong-key').post(`/stations/${SERIAL}/readings`, { rhPct: 50 });
    });

    expect(response.status).toBe(401);
  });

  it("follow the order of the owners' ids, each owner before the station", async () => {
    const { database, createUser, registerStation } = await createStationFarm();
    const owners = sortBy([await createUser(), await createUser(), await createUser()], 'user.id');
    const posters = [];
    // Serials and station ids descend as the owners' ids ascend.
    for (const [index, owner] of owners.toReversed().entries()) {
      const serial = `RM-${index + 1}`;
      posters.push(await registerStation(serial));
      await owner.put(`/farms/${(await createPlot(owner)).farmId}/station`, { serial });
    }

    let responses;
    await database.transaction().execute(async (transaction) => {
      await lockUsers(transaction, [owners[1].user.id]);
      responses = Promise.all(posters.map((postReadings) => postReadings({ rhPct: 50 })));

      await expect
        .poll(() => listUnlockedSerials(database), POLL_OPTIONS)
        .toEqual(['RM-1', 'RM-2', SERIAL]);
    });
    await responses;
  });

  it('give a reading to the new owner of a station that moves while they wait', async () => {
    const { database, farmer, createUser, postReadings, listAlerts } = await createStationFarm();
    const newOwner = await createUser();
    const { farmId } = await createPlot(newOwner, { lastIrrigationDate: '2026-07-15' });

    let response;
    await database.transaction().execute(async (transaction) => {
      await lockUsers(transaction, [farmer.user.id]);
      response = postReadings({ soilMoistureVwc: 18 });
      await waitForLockStatement(database);
      await transaction.updateTable('stations').set({ farmId }).execute();
    });
    await response;

    expect(await listAlerts()).toEqual([]);
    expect(await listItems(newOwner, '/alerts?type=irrigation')).toHaveLength(1);
  });
});
