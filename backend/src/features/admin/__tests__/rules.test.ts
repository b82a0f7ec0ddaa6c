import { beforeEach, describe, expect, it } from 'vitest';
import { listItems } from '../../../__tests__/support';
import { createStationFarm } from '../../../__tests__/support/stationFarm';

let api;
let rule;

beforeEach(async () => {
  api = await createStationFarm({ editsCatalog: true });
  rule = await findRule();
});

async function findRule() {
  const rules = await listItems(api.admin, '/admin/rules?cropId=cotton');
  return rules.find(({ id }) => id === 'cotton-sowing-irrigation');
}

const saveRule = (overrides) => api.admin.post('/admin/rules', { ...rule, ...overrides });

describe('rules', () => {
  it('applies a changed threshold to the next reading', async () => {
    await api.postReadings({ soilMoistureVwc: 25, ts: '2026-07-15T04:20:00Z' });
    expect(await api.listAlerts()).toEqual([]);

    await saveRule({ condition: { refillPointPct: 26 } });
    await api.postReadings({ soilMoistureVwc: 25 });
    expect(await api.listAlerts()).toMatchObject([{ quantity: 121_410 }]);
  });

  it("replaces the stage's rule when the body has no id", async () => {
    await saveRule({ id: undefined, condition: { refillPointPct: 26 } });
    expect((await findRule()).condition.refillPointPct).toBe(26);
  });

  it('advises on a new crop at once', async () => {
    const { body: maize } = await api.admin.get('/admin/crops/maize');
    await api.admin.post('/admin/crops', { ...maize, id: 'sorghum' });
    await api.farmer.put(`/plots/${api.plot.id}`, { ...api.plot, cropId: 'sorghum' });
    await api.postReadings({ soilMoistureVwc: 18 });
    expect(await api.listAlerts()).toMatchObject([
      { quantity: 206_397, calculationInputs: { cropId: 'sorghum' } },
    ]);
  });

  it.each([
    [{ quantityFormula: 'process.exit(1)' }, 'invalid_formula', 'quantityFormula'],
    [{ quantityFormula: 'depth * areaM2' }, 'invalid_formula', 'depth'],
    [
      { condition: { refillPointPct: 40 } },
      'validation_failed',
      'expected less than fieldCapacityPct 35',
    ],
    [{ id: 'second-rule' }, 'already_exists', 'already has a rule for irrigation'],
  ])('refuses %j with its cause and keeps the stored rule', async (overrides, code, cause) => {
    expect((await saveRule(overrides)).body).toEqual({
      code,
      message: expect.stringContaining(cause),
    });
    expect(await findRule()).toEqual(rule);
  });

  it("refuses to delete a stage's irrigation rule", async () => {
    const { body } = await api.admin.delete(`/admin/rules/${rule.id}`);
    expect(body.message).toBe('rules: the stage "sowing" requires an irrigation rule');
  });
});
