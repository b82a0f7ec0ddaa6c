import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import {
  buildActivity,
  buildFarm,
  buildPlot,
  emitSocketEvent,
  enterText,
  expectRequestBody,
  extendSyncReply,
  openScreen,
  pressControl,
  refuseWith,
  renderApp,
} from '../../../__tests__/support';
import { i18n } from '../../../i18n';

const farm = buildFarm();
const cottonPlot = buildPlot(farm);
const wheatPlot = buildPlot(farm, { cropId: 'wheat', sowingDate: '2020-11-15' });

function renderTracker({ plots = [cottonPlot, wheatPlot], activities = [], language } = {}) {
  return renderApp({
    language,
    records: { farms: [farm], plots, activities },
    route: ['FarmerTabs', { screen: 'Tracker' }],
  });
}

async function openForm(type) {
  await pressControl(i18n.t('activity.add'));
  await pressControl(i18n.t(`activityTypes.${type}`), 'radio');
}

async function renderForm(type, options) {
  const app = await renderTracker(options);
  await openForm(type);
  return app;
}

/** Returns the body of the request that saving sends. */
async function submitForm(api) {
  await pressControl(i18n.t('activity.save'));
  return waitFor(() => api.requests.find(({ route }) => route.startsWith('PUT /activities')).body);
}

async function pickDate(date) {
  await pressControl(new RegExp(`^${i18n.t('terms.date')}:`));
  await act(async () =>
    fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, date),
  );
  if (Platform.OS === 'ios') await pressControl(i18n.t('common.select'));
}

describe('activity form', () => {
  it('lists an entry made offline at once, as pending', async () => {
    const { api } = await renderForm('weeding');
    api.isOffline = true;
    await enterText('Cost (₹)', '₹ १,२५,०००');
    await pressControl('Save entry');
    const row = await screen.findByRole('button', { name: /Weeding/ });
    expect(row).toHaveTextContent(/₹1,25,000.*Waiting to send/);
  });

  it('sends 5 July in ASCII digits in Marathi', async () => {
    const { api } = await renderForm('weeding', { language: 'mr' });
    await pickDate(new Date(2026, 6, 5, 0, 10));
    expect((await submitForm(api)).date).toBe('2026-07-05');
  });

  it('dates an entry made at 00:10 IST on 1 January as 1 January', async () => {
    const { api } = await renderTracker();
    extendSyncReply(api, { serverTime: '2026-12-31T18:40:00Z' });
    await emitSocketEvent('sync:available');
    await openForm('weeding');
    expect((await submitForm(api)).date).toBe('2027-01-01');
  });

  it('explains the ambiguous cost 2,5', async () => {
    await renderForm('weeding');
    await enterText('Cost (₹)', '2,5');
    await pressControl('Save entry');
    expect(await screen.findByText(/The comma is unclear/)).toBeOnTheScreen();
  });

  it('sends irrigation in litres', async () => {
    const { api } = await renderForm('irrigation');
    await enterText('Quantity', '20,000');
    expect(await submitForm(api)).toMatchObject({ inputQty: 20_000, inputUnit: 'L' });
  });

  it('treats a cotton picking as not the last by default', async () => {
    const { api } = await renderForm('harvesting');
    expect((await submitForm(api)).isFinalHarvest).toBe(false);
  });

  it('warns that harvesting wheat closes the plot', async () => {
    await renderForm('harvesting', { plots: [wheatPlot] });
    expect(screen.getByText(/Saving closes this plot/)).toBeOnTheScreen();
  });

  it('reopens the plot when its harvest is deleted', async () => {
    const plot = { ...wheatPlot, status: 'harvested' };
    const activity = buildActivity(plot, { type: 'harvesting' });
    const { api } = await renderTracker({ plots: [plot], activities: [activity] });
    api.routes[`DELETE /activities/${activity.id}`] = '';
    await pressControl(/Harvesting/);
    await pressControl(i18n.t('activity.delete'));
    await pressControl('Delete');
    await expectRequestBody(api, `PUT /plots/${plot.id}`, { status: 'active' });
  });

  it('moves an entry that was refused for its deleted plot to another plot', async () => {
    const { api } = await renderForm('weeding');
    const { id, plotId } = await submitForm(api);
    extendSyncReply(api, { tombstones: [{ entity: 'plots', id: plotId, revision: 2 }] });
    api.routes[`PUT /activities/${id}`] = refuseWith(409, 'record_deleted');
    await emitSocketEvent('sync:available');
    await openScreen('PendingWrites');
    await pressControl('Correct it');
    api.requests = [];
    expect(await submitForm(api)).toMatchObject({ id, plotId: expect.not.stringMatching(plotId) });
  });

  it('changes only the edited field of an entry', async () => {
    const activity = buildActivity(wheatPlot, {
      date: '2021-01-01',
      inputQty: 3,
      inputUnit: 'trolley',
    });
    const { api } = await renderTracker({ activities: [activity] });
    await pressControl(/Weeding/);
    await enterText('Cost (₹)', '550');
    expect(await submitForm(api)).toEqual({
      ...activity,
      cost: 550,
      updatedAt: expect.any(String),
    });
  });
});

describe('tracker', () => {
  const activities = [
    buildActivity(cottonPlot, { cost: 500 }),
    buildActivity(cottonPlot, { cost: 300, type: 'spraying' }),
    buildActivity(wheatPlot, { cost: 200 }),
  ];

  it('filters by activity type', async () => {
    await renderTracker({ activities });
    await pressControl('Work: All work');
    await pressControl('Weeding', 'radio');
    expect(screen.getByText('2 entries')).toBeOnTheScreen();
  });

  it('charts the exact total of each crop', async () => {
    await renderTracker({ activities });
    await pressControl('Summary', 'tab');
    const barLabels = screen.getAllByRole('img').map((bar) => bar.props['aria-label']);
    expect(barLabels).toEqual(['Cotton: ₹800', 'Wheat: ₹200']);
  });

  it('shows an empty summary when no activity has a cost', async () => {
    await renderTracker({ activities: [buildActivity(cottonPlot, { cost: 0 })] });
    await pressControl('Summary', 'tab');
    expect(screen.getByText('No expenses yet')).toBeOnTheScreen();
  });

  it('shares a CSV file in the current language', async () => {
    const activity = buildActivity(cottonPlot, {
      date: '2026-07-05',
      inputQty: 6,
      inputUnit: 'hour',
      notes: 'मजुरी',
    });
    const { services } = await renderTracker({ activities: [activity], language: 'mr' });
    await pressControl(i18n.t('tracker.export'));
    expect(services.shareSheet.shareFile.mock.lastCall[0].content.split('\r\n')).toEqual([
      '\ufeffतारीख,शेत,प्लॉट,पीक,हंगाम,काम,खर्च (₹),प्रमाण,एकक,टीप',
      `2026-07-05,Wadi farm,"कापूस, 1 एकर",कापूस,खरीप ${cottonPlot.year},खुरपणी,500,6,तास,मजुरी`,
    ]);
  });
});
