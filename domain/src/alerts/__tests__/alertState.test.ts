import { describe, expect, it } from 'vitest';
import {
  advanceAlertState,
  buildAlertActivity,
  countUnreadAlerts,
  getAlertActivityId,
  groupAlerts,
} from '..';
import { NUTRITION_RULE, TODAY } from '../../irrigation/__tests__/fixtures';
import { createAlertStore } from './alertStore';

const buildAlert = (id, fields) => ({
  id,
  farmId: 'farm',
  type: 'weather',
  date: TODAY,
  state: 'new',
  createdAt: '2026-07-15T04:30:00.000Z',
  resolvedAt: null,
  ...fields,
});

describe('advanceAlertState', () => {
  it.each([
    ['new', 'read', 'read'],
    ['dismissed', 'done', 'done'],
    ['done', 'dismissed', 'done'],
    ['read', 'new', 'read'],
  ])('takes %s and %s to %s', (current, requested, expected) => {
    expect(advanceAlertState(current, requested)).toBe(expected);
  });
});

describe('groupAlerts', () => {
  it('shows a weather alert once per farm', () => {
    const alerts = [buildAlert('a'), buildAlert('b'), buildAlert('c', { farmId: 'other' })];
    expect(groupAlerts(alerts).map(({ id }) => id)).toEqual(['a', 'c']);
  });

  it("shows the group's active alert in its furthest state", () => {
    const alerts = [
      buildAlert('a', { state: 'read', resolvedAt: '2026-07-15T05:00:00.000Z' }),
      buildAlert('b'),
    ];
    expect(groupAlerts(alerts)).toMatchObject([{ id: 'b', state: 'read' }]);
  });
});

describe('countUnreadAlerts', () => {
  it('leaves out read and resolved alerts', () => {
    const alerts = [{}, { state: 'read' }, { resolvedAt: '2026-07-15T05:00:00.000Z' }].map(
      (fields, index) => buildAlert(`alert-${index}`, { type: 'pest', ...fields }),
    );
    expect(countUnreadAlerts(alerts)).toBe(1);
  });
});

describe('buildAlertActivity', () => {
  it('logs the litres of an irrigation alert under an id derived from it', () => {
    const alert = createAlertStore('irrigation').runRules({ vwcPct: 18 });
    expect(buildAlertActivity(alert, TODAY)).toMatchObject({
      id: getAlertActivityId(alert.id),
      type: 'irrigation',
      inputQty: 206_397,
      inputUnit: 'L',
    });
  });

  it('logs the kilograms of product of a nutrition alert', () => {
    const alert = createAlertStore('nutrition').runRules({ rules: [NUTRITION_RULE], cropDay: 0 });
    expect(buildAlertActivity(alert, TODAY)).toMatchObject({
      type: 'fertilising',
      inputQty: 56.7,
      inputUnit: 'kg',
    });
  });
});
