import { buildTemplateTasks, getAlertActivityId, isSameDose } from '@ritumitra/domain';
import { screen } from '@testing-library/react-native';
import * as Speech from 'expo-speech';
import {
  buildFarm,
  buildPlot,
  CROPS,
  expectRequestBody,
  getToday,
  pressControl,
  renderApp,
} from '../../../__tests__/support';
import { buildAlert } from '../../irrigation/__tests__/dryPlot';

const farm = buildFarm();
const plots = [buildPlot(farm), buildPlot(farm)];
const irrigationAlert = buildAlert(plots[0], 'irrigation');

function openAlert(alert = irrigationAlert, options = {}) {
  return renderApp({
    records: { farms: [farm], plots, alerts: [alert] },
    routes: { [`PATCH /alerts/${alert.id}`]: ({ body }) => ({ ...alert, ...body }) },
    route: ['AlertDetail', { alertId: alert.id }],
    ...options,
  });
}

function openAlertList(alerts) {
  return renderApp({ records: { farms: [farm], plots, alerts }, route: ['AlertList'] });
}

describe('the alert list', () => {
  it('filters by type', async () => {
    await openAlertList([irrigationAlert, buildAlert(plots[0], 'pest')]);
    await pressControl('Irrigation', 'radio');
    expect(screen.getByTestId('alert-card')).toHaveTextContent(/2,06,397/);
  });

  it("shows a farm's weather alert once for all its plots", async () => {
    const calculationInputs = {
      kind: 'weather',
      hazards: [{ kind: 'wind', date: getToday(), value: 45 }],
    };
    await openAlertList(plots.map((plot) => buildAlert(plot, 'weather', { calculationInputs })));
    expect(await screen.findAllByText('Strong wind is coming')).toHaveLength(1);
  });
});

describe('an alert', () => {
  it('leaves the unread count once opened', async () => {
    await openAlert();
    await pressControl('Back');
    expect(await screen.findByRole('button', { name: 'Alerts, 0 unread' })).toBeOnTheScreen();
  });

  it('logs its litres on Done', async () => {
    const { api } = await openAlert();
    await pressControl('Done');
    const route = `PUT /activities/${getAlertActivityId(irrigationAlert.id)}`;
    await expectRequestBody(api, route, { type: 'irrigation', inputQty: 206_397 });
  });

  it('completes the calendar task of the same fertiliser dose on Done', async () => {
    const alert = buildAlert(plots[0], 'nutrition');
    const tasks = buildTemplateTasks(
      plots[0],
      CROPS.find(({ id }) => id === 'cotton'),
      'en',
    );
    const task = { ...tasks.find((candidate) => isSameDose(candidate, alert, CROPS)), revision: 1 };
    const { api } = await openAlert(alert, {
      records: { farms: [farm], plots, alerts: [alert], tasks: [task] },
    });
    await pressControl('Done');
    await expectRequestBody(api, `PUT /tasks/${task.id}`, { done: true });
  });

  it('is dismissed without a network', async () => {
    await openAlertList([irrigationAlert]);
    await pressControl(/2,06,397/);
    await pressControl('Dismiss');
    expect(await screen.findByTestId('alert-card')).toHaveTextContent(/Dismissed.*Waiting to send/);
  });

  it('cannot be answered once resolved', async () => {
    await openAlert({ ...irrigationAlert, resolvedAt: new Date().toISOString() });
    await screen.findByText('No longer applies');
    expect(screen.queryByRole('button', { name: 'Done' })).toBeNull();
  });

  it('is shared as text with its plot and litres', async () => {
    const { services } = await openAlert();
    await pressControl('Share');
    expect(services.shareSheet.shareText).toHaveBeenCalledWith(
      expect.stringMatching(/Cotton, 1 acre.*2,06,397 litres/s),
    );
  });

  it('is read aloud with its litres as one number', async () => {
    await openAlert();
    await pressControl('Listen');
    expect(Speech.speak).toHaveBeenCalledWith(
      expect.stringContaining('206397 litres'),
      expect.objectContaining({ language: 'en' }),
    );
  });

  it('stops speaking when the screen is left', async () => {
    await openAlert();
    await pressControl('Listen');
    Speech.stop.mockClear();
    await pressControl('Soil moisture chart');
    expect(Speech.stop).toHaveBeenCalled();
  });

  it('offers no Listen in a language that the phone has no voice for', async () => {
    await openAlert(irrigationAlert, { language: 'mr' });
    await screen.findByRole('button', { name: 'शेअर करा' });
    expect(screen.queryByRole('button', { name: 'ऐका' })).toBeNull();
  });
});
