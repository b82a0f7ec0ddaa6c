import { systemClock } from '@ritumitra/backend';
import fc from 'fast-check';
import sortBy from 'lodash/sortBy';
import { expect, it, onTestFinished, vi } from 'vitest';
import { createPlot, createTestServer, listItems } from '../../../../backend/src/__tests__/support';
import { buildActivity, buildPlot } from '../../__tests__/support/recordBuilders';
import { discardEntry } from '..';
import { TestDevice } from './testDevice';

const stepArbitrary = fc.record({
  deviceIndex: fc.nat(1),
  action: fc.constantFrom(
    'addPlot',
    'editPlot',
    'deletePlot',
    'addActivity',
    'addActivity',
    'editActivity',
    'editActivity',
    'deleteActivity',
    'restart',
  ),
  targetIndex: fc.nat(9),
  value: fc.integer({ min: 10, max: 28 }),
  // The fate of each call that follows the step. Calls past the end are lost.
  losses: fc.array(fc.constantFrom('none', 'none', 'request', 'reply'), { maxLength: 6 }),
});

/** Applies `step` to `device` and to `model`, the records that the server must end with. */
async function applyStep(device, model, { action, targetIndex, value }) {
  const pickRecord = (entity) => {
    const records = sortBy(device.listRecords(entity), ({ id }) =>
      [...model.records.keys()].indexOf(id),
    );
    return records[targetIndex % records.length];
  };
  const saveRecord = (entity, record) => {
    model.records.set(record.id, record);
    return device.save(entity, record);
  };
  const deleteRecord = (entity, { id }) => {
    model.deletedIds.add(id);
    return device.remove(entity, id);
  };
  const [farm, plot, activity] = ['farms', 'plots', 'activities'].map(pickRecord);

  if (action === 'restart') await device.restart();
  if (action === 'addPlot') await saveRecord('plots', buildPlot(farm));
  if (action === 'editPlot' && plot)
    await saveRecord('plots', {
      ...plot,
      sowingDate: `2026-07-${value}`,
      cropId: value % 2 ? 'wheat' : 'cotton',
    });
  if (action === 'deletePlot' && plot) await deleteRecord('plots', plot);
  if (action === 'addActivity' && plot)
    await saveRecord('activities', buildActivity(plot, { cost: value }));
  if (action === 'editActivity' && activity)
    await saveRecord('activities', { ...activity, cost: value });
  if (action === 'deleteActivity' && activity) await deleteRecord('activities', activity);
}

/** Syncs until the outbox is empty. Only an edit of a deleted record may be refused. */
async function drainOutbox(device) {
  await device.reconnect();
  for (let [entry] = device.listOutbox(); entry; [entry] = device.listOutbox()) {
    expect(entry.refusalCode).toBe('record_deleted');
    await device.dispatch(discardEntry(entry));
    await device.sync();
  }
}

const summarizeRecords = (records) =>
  sortBy(records, 'id').map(({ id, cost, cropId, sowingDate }) => ({
    id,
    cost,
    cropId,
    sowingDate,
  }));

it('converges on the latest edits after random writes, losses and restarts on two phones', async () => {
  const api = await createTestServer({ clock: systemClock });
  onTestFinished(() => vi.useRealTimers());

  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 10, maxLength: 25 }),
    async (steps) => {
      const farmer = await api.createUser();
      const plot = await createPlot(farmer);
      const model = { records: new Map([[plot.id, plot]]), deletedIds: new Set() };
      const devices = [
        await TestDevice.signIn(api.server, farmer),
        await TestDevice.signIn(api.server, farmer),
      ];

      for (const step of steps) {
        vi.setSystemTime(Date.now() + 60_000);
        const device = devices[step.deviceIndex];
        const losses = [...step.losses];
        device.getLoss = () => losses.shift() ?? 'request';
        await applyStep(device, model, step);
        await device.sync();
      }
      for (const device of [...devices, ...devices]) await drainOutbox(device);

      const listServerRecords = (entity) => listItems(farmer, `/${entity}?limit=500`);
      const expectedRecords = [...model.records.values()].filter(
        ({ id, plotId }) => !model.deletedIds.has(id) && !model.deletedIds.has(plotId),
      );
      expect(
        summarizeRecords([
          ...(await listServerRecords('plots')),
          ...(await listServerRecords('activities')),
        ]),
      ).toEqual(summarizeRecords(expectedRecords));

      for (const entity of ['plots', 'tasks', 'activities']) {
        for (const device of devices) {
          const visibleRecords = device
            .listRecords(entity)
            .filter((record) => !record.isSuperseded);
          expect(sortBy(visibleRecords, 'id')).toEqual(await listServerRecords(entity));
        }
      }
    },
  );
  await fc.assert(property, { seed: 20260715, numRuns: 25 });
});
