import { addDays, buildSampleAlert, buildTemplateTasks } from '@ritumitra/domain';
import { act, screen, waitFor } from '@testing-library/react-native';
import {
  buildFarm,
  buildPage,
  buildPlot,
  CROPS,
  enterText,
  getCurrentRouteName,
  getToday,
  openScreen,
  pressControl,
  renderApp,
} from '../../../__tests__/support';
import { getDateFormats, i18n } from '../../../i18n';

const COTTON = CROPS.find((crop) => crop.id === 'cotton');
const GUIDANCE = [
  { translationGroupId: 'gap-filling', lang: 'en', body: 'Walk each row.\n\nSow the gaps.' },
  { translationGroupId: 'gap-filling', lang: 'mr', body: 'प्रत्येक ओळ पाहा.' },
];

/** Opens the calendar of one acre of cotton that was added today, `cropDay` days after sowing. */
async function renderCalendar({ cropDay = 10, language = 'en', alerts = [] } = {}) {
  const farm = buildFarm();
  const plot = buildPlot(farm, { sowingDate: addDays(getToday(), -cropDay) });
  const tasks = buildTemplateTasks(plot, COTTON, 'en').map((task) => ({ ...task, revision: 1 }));
  const app = await renderApp({
    language,
    records: {
      farms: [farm],
      plots: [plot],
      tasks,
      alerts: alerts.map((alert) => ({ ...alert, farmId: farm.id, plotId: plot.id })),
    },
    routes: { 'GET /crops/cotton/guidance': buildPage(GUIDANCE) },
    route: ['FarmerTabs', { screen: 'Calendar' }],
  });
  const openTask = (guidanceId) =>
    openScreen('TaskDetail', { taskId: tasks.find((task) => task.guidanceId === guidanceId).id });
  return { ...app, openTask };
}

async function saveOwnTask(title) {
  await enterText('What is to be done?', title);
  await pressControl('Save task');
}

async function openNewOwnTask() {
  await renderCalendar();
  await pressControl('Add my own task');
  await saveOwnTask('Clean the filter');
  await pressControl(/Clean the filter/);
}

describe('calendar', () => {
  it("dates the current stage's tasks from the sowing date", async () => {
    await renderCalendar();
    const expectedDate = getDateFormats('en').formatWeekdayDate(addDays(getToday(), 10));
    const row = await screen.findByRole('button', { name: /Do the first weeding/ });
    expect(row).toHaveTextContent(expectedDate, { exact: false });
  });

  it('collapses the earlier stages of a plot added mid-season', async () => {
    await renderCalendar({ cropDay: 45 });
    expect(screen.queryByText('Do the first weeding')).toBeNull();
    await pressControl(/Earlier stages/);
    expect(screen.getByText('Do the first weeding')).toBeOnTheScreen();
  });

  it('closes a plot that is past its calendar', async () => {
    await renderCalendar({ cropDay: 200 });
    await pressControl('Yes, it is harvested');
    expect(await screen.findByRole('button', { name: 'Reopen plot' })).toBeOnTheScreen();
  });
});

describe('a template task', () => {
  it('shows guidance that was never opened, in a language chosen offline', async () => {
    const { api, services, restartApp, openTask } = await renderCalendar();
    await waitFor(() => expect([...services.storage.values].join()).toContain(GUIDANCE[1].body));
    api.isOffline = true;
    await restartApp();
    await act(() => i18n.changeLanguage('mr'));
    await openTask('gap-filling');
    expect(await screen.findByText(GUIDANCE[1].body)).toBeOnTheScreen();
  });

  it('shows English guidance when the language is missing', async () => {
    const { openTask } = await renderCalendar({ language: 'te' });
    await openTask('gap-filling');
    expect(await screen.findByText('Sow the gaps.')).toBeOnTheScreen();
  });

  it("shows the plot's dose", async () => {
    const { openTask } = await renderCalendar();
    await openTask('top-dressing');
    expect(await screen.findByText(/35 kg urea.*bags/)).toBeOnTheScreen();
  });

  it('opens the activity form when a harvest is marked done', async () => {
    const { openTask } = await renderCalendar({ cropDay: 130 });
    await openTask('cotton-picking');
    await pressControl(i18n.t('common.done'));
    expect(getCurrentRouteName()).toBe('ActivityForm');
  });

  it('is completed by logging it as an activity', async () => {
    await renderCalendar();
    await pressControl(/Do the first weeding/);
    await pressControl('Log as activity');
    await pressControl('Save entry');
    expect(await screen.findByRole('button', { name: 'Not done' })).toBeOnTheScreen();
  });
});

describe('a fertiliser task with an alert', () => {
  const TITLE = 'Apply fertiliser at sowing';

  function renderDose({ isHeavyRainAhead = false } = {}) {
    const sampleAlert = buildSampleAlert(COTTON.nutritionRules[0], COTTON, new Date());
    const alert = {
      ...sampleAlert,
      calculationInputs: { ...sampleAlert.calculationInputs, isHeavyRainAhead },
      id: 'dose',
      type: 'nutrition',
      state: 'new',
      resolvedAt: null,
      createdAt: new Date().toISOString(),
    };
    return renderCalendar({ cropDay: 0, alerts: [alert] });
  }

  it('repeats the advice to wait for heavy rain to pass', async () => {
    await renderDose({ isHeavyRainAhead: true });
    const row = await screen.findByRole('button', { name: new RegExp(TITLE) });
    expect(row).toHaveTextContent(/after the heavy rain/);
  });

  it('dismisses the alert when fertiliser is logged in the tracker', async () => {
    const { services } = await renderDose();
    await screen.findByRole('checkbox', { name: TITLE });
    await openScreen('ActivityForm', { type: 'fertilising' });
    await pressControl('Save entry');
    await waitFor(() =>
      expect([...services.storage.values].join()).toContain('"state":"dismissed"'),
    );
  });

  it('adds a cost to the entry that marking it done has logged', async () => {
    await renderDose();
    await pressControl(TITLE, 'checkbox');
    await screen.findByText('Saved in your Tracker');
    await pressControl(new RegExp(TITLE));
    await pressControl('Log as activity');
    await enterText('Cost (₹)', '270');
    await pressControl('Save entry');
    await openScreen('FarmerTabs', { screen: 'Tracker' });
    expect(await screen.findByRole('button', { name: /Fertilising/ })).toHaveTextContent(/₹270/);
  });
});

describe("a user's task", () => {
  it('can be renamed', async () => {
    await openNewOwnTask();
    await pressControl('Edit task');
    await saveOwnTask('Flush the pipes');
    expect(await screen.findByRole('heading', { name: 'Flush the pipes' })).toBeOnTheScreen();
  });

  it('can be deleted', async () => {
    await openNewOwnTask();
    await pressControl('Delete task');
    await pressControl('Delete');
    await waitFor(() => expect(getCurrentRouteName()).toBe('Calendar'));
    expect(screen.queryByText('Clean the filter')).toBeNull();
  });
});
