import { addDays } from '@ritumitra/domain';
import { screen, waitFor } from '@testing-library/react-native';
import { enterText, getToday, pressControl, renderApp } from '../../../__tests__/support';
import { buildDryPlot, findRequestBody } from './dryPlot';

async function openPlotScreen(routeName, options) {
  const dryPlot = buildDryPlot(options);
  const { api } = await renderApp({ ...dryPlot, route: [routeName, { plotId: dryPlot.plot.id }] });
  return {
    getSentPlot: () => findRequestBody(api, `PUT /plots/${dryPlot.plot.id}`),
    getSentFarm: () => findRequestBody(api, `PUT /farms/${dryPlot.farm.id}`),
  };
}

describe("a plot's irrigation", () => {
  it('stops asking for water after "Already watered" without a network', async () => {
    await openPlotScreen('PlotIrrigation');
    await pressControl('Already watered');
    await pressControl('Today', 'radio');
    expect(await screen.findByText('Watered today')).toBeOnTheScreen();
  });

  it('stops using a sensor that is in another plot', async () => {
    const { getSentPlot } = await openPlotScreen('PlotIrrigation');
    await pressControl('The sensor is not in this plot');
    await waitFor(() => expect(getSentPlot()).toMatchObject({ usesSoilMoistureSensor: false }));
  });

  it('does not call a day with a full sensor reading a watering', async () => {
    const plot = { lastFieldCapacityDate: addDays(getToday(), -3) };
    await openPlotScreen('PlotIrrigation', { plot });
    expect(await screen.findByText('Moisture last at the full level')).toBeOnTheScreen();
  });

  it('excludes the rain of a day that stayed dry', async () => {
    const yesterday = addDays(getToday(), -1);
    const { getSentFarm } = await openPlotScreen('PlotIrrigation', {
      latestProbeValue: null,
      weatherDays: new Map([[yesterday, { et0Mm: 5, precipMm: 30 }]]),
    });
    await pressControl('It did not rain');
    await pressControl('Yesterday', 'switch');
    await waitFor(() => expect(getSentFarm()).toMatchObject({ rainExclusionDates: [yesterday] }));
  });

  it.each([
    ['soil', {}, 'Red', { soilType: 'red' }],
    ['drip share', { soilType: 'red', irrigation: 'drip' }, 'Most of it', { wettedAreaPct: 70 }],
  ])('saves the assumed %s in one tap', async (_, plot, optionLabel, expectedFields) => {
    const { getSentPlot } = await openPlotScreen('PlotIrrigation', { plot });
    await pressControl(optionLabel, 'radio');
    await waitFor(() => expect(getSentPlot()).toMatchObject(expectedFields));
  });
});

describe('pump flow', () => {
  it('turns a drum filled in ३० seconds into 400 litres a minute', async () => {
    const { getSentPlot } = await openPlotScreen('PumpFlow');
    await enterText('Time to fill the drum', '३०');
    await pressControl('Save');
    await waitFor(() => expect(getSentPlot()).toMatchObject({ pumpFlowLpm: 400 }));
  });

  it('explains a fill time of 0', async () => {
    await openPlotScreen('PumpFlow');
    await enterText('Time to fill the drum', '0');
    await pressControl('Save');
    expect(await screen.findByText('Enter 1 or more.')).toBeOnTheScreen();
  });
});
