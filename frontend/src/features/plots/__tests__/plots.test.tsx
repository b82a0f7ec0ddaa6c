import { MAX_PLOTS_PER_FARM } from '@ritumitra/domain';
import { act, screen, waitFor } from '@testing-library/react-native';
import {
  buildActivity,
  buildFarm,
  buildPlot,
  createFakeServices,
  enterText,
  expectRequestBody,
  getToday,
  pressControl,
  renderApp,
} from '../../../__tests__/support';

const farm = buildFarm();
const DatePicker = jest.fn(() => null);

function openNewPlotForm(plots = []) {
  return renderApp({
    records: { farms: [farm], plots },
    route: ['PlotForm', { farmId: farm.id }],
    services: { ...createFakeServices(), DatePicker },
  });
}

function openPlot(plot, activities = []) {
  return renderApp({
    records: { farms: [farm], plots: [plot], activities },
    route: ['PlotDetail', { plotId: plot.id }],
  });
}

async function pickSowingDate(date) {
  await pressControl(/^Sowing date/);
  await act(async () => DatePicker.mock.lastCall[0].onPick(date));
}

describe('adding a plot', () => {
  it("defaults to today and to the farm's unplanted area", async () => {
    const { api } = await openNewPlotForm([buildPlot(farm, { areaAcres: 1.1 })]);
    await pressControl('Wheat', 'radio');
    await pressControl('Save plot');
    await expectRequestBody(api, 'PUT /plots/', {
      cropId: 'wheat',
      sowingDate: getToday(),
      areaAcres: 2.9,
    });
  });

  it('requires a crop, with a translated message', async () => {
    await openNewPlotForm();
    await pressControl('Save plot');
    expect(await screen.findByText('This is needed.')).toBeOnTheScreen();
  });

  it('does not use the soil sensor that another plot uses', async () => {
    const { api } = await openNewPlotForm([buildPlot(farm, { usesSoilMoistureSensor: true })]);
    await pressControl('Wheat', 'radio');
    await pressControl('Save plot');
    await expectRequestBody(api, 'PUT /plots/', { usesSoilMoistureSensor: false });
  });

  it('puts a January sowing in the Rabi season of the year before', async () => {
    const { api } = await openNewPlotForm();
    await pressControl('Wheat', 'radio');
    await pickSowingDate('2026-01-05');
    await pressControl('Save plot');
    await expectRequestBody(api, 'PUT /plots/', { season: 'rabi', year: 2025 });
  });

  it('keeps a chosen season when the date changes', async () => {
    await openNewPlotForm();
    await pressControl('Zaid', 'radio');
    await pickSowingDate('2026-07-05');
    expect(screen.getByRole('radio', { name: 'Zaid' })).toBeChecked();
  });

  it('asks for the transplanting date of a transplanted crop', async () => {
    await openNewPlotForm();
    await pressControl('Tomato', 'radio');
    expect(screen.getByText('Transplanting date')).toBeOnTheScreen();
  });

  it('explains the plot limit in place of the form', async () => {
    await openNewPlotForm(
      Array.from({ length: MAX_PLOTS_PER_FARM }, () => buildPlot(farm, { status: 'harvested' })),
    );
    expect(await screen.findByText(/A farm can have up to 200 plots/)).toBeOnTheScreen();
  });
});

describe('a stored plot', () => {
  it('changes only the edited field', async () => {
    const plot = buildPlot(farm, {
      status: 'harvested',
      year: 2020,
      wettedAreaPct: 40,
      pumpFlowLpm: 412.5,
      usesSoilMoistureSensor: false,
      soilRatings: { nitrogen: 'low', phosphorus: 'high', potassium: 'medium' },
    });
    const { api } = await openPlot(plot);
    await pressControl('Edit plot');
    await enterText('Area', '2');
    await pressControl('Save plot');
    await expectRequestBody(api, 'PUT /plots/', {
      ...plot,
      areaAcres: 2,
      updatedAt: expect.any(String),
    });
  });

  it('shows the day of its crop', async () => {
    await openPlot(buildPlot(farm));
    expect(await screen.findByText('Day 10 of 165')).toBeOnTheScreen();
  });

  it('is marked harvested without the network', async () => {
    await openPlot(buildPlot(farm));
    await pressControl('Mark as harvested');
    await pressControl('Yes, it is harvested');
    expect(await screen.findByText('Harvested')).toBeOnTheScreen();
  });

  it('can be reopened', async () => {
    const { api } = await openPlot(buildPlot(farm, { status: 'harvested' }));
    await pressControl('Reopen plot');
    await expectRequestBody(api, 'PUT /plots/', { status: 'active' });
  });

  it('is deleted after a confirmation that counts its activities', async () => {
    const plot = buildPlot(farm);
    const { api } = await openPlot(plot, [buildActivity(plot)]);
    await pressControl('Delete plot');
    await screen.findByText('1 work or expense entry');
    await pressControl('Delete');
    await waitFor(() => expect(api.requests).toContainEqual({ route: `DELETE /plots/${plot.id}` }));
  });
});
