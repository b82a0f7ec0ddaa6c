import { addDays } from '@ritumitra/domain';
import { screen } from '@testing-library/react-native';
import {
  enterText,
  expectRequestBody,
  getToday,
  pressControl,
  renderApp,
} from '../../../__tests__/support';
import { buildDryPlot } from './dryPlot';

function openPlotScreen(routeName, options) {
  const dryPlot = buildDryPlot(options);
  return renderApp({ ...dryPlot, route: [routeName, { plotId: dryPlot.plot.id }] });
}

describe("a plot's irrigation", () => {
  it('stops asking for water after "Already watered" without a network', async () => {
    await openPlotScreen('PlotIrrigation');
    await pressControl('Already watered');
    await pressControl('Today', 'radio');
    expect(await screen.findByText('Watered today')).toBeOnTheScreen();
  });

  it('stops using a sensor that is in another plot', async () => {
    const { api } = await openPlotScreen('PlotIrrigation');
    await pressControl('The sensor is not in this plot');
    await expectRequestBody(api, 'PUT /plots/', { usesSoilMoistureSensor: false });
  });

  it('distinguishes a sensor reading at field capacity from a watering', async () => {
    const plot = { lastFieldCapacityDate: addDays(getToday(), -3) };
    await openPlotScreen('PlotIrrigation', { plot });
    expect(await screen.findByText('Moisture last at the full level')).toBeOnTheScreen();
  });

  it('excludes the rain of a day that stayed dry', async () => {
    const yesterday = addDays(getToday(), -1);
    const { api } = await openPlotScreen('PlotIrrigation', {
      latestProbeValue: null,
      weatherDays: new Map([[yesterday, { et0Mm: 5, precipMm: 30 }]]),
    });
    await pressControl('It did not rain');
    await pressControl('Yesterday', 'switch');
    await expectRequestBody(api, 'PUT /farms/', { rainExclusionDates: [yesterday] });
  });

  it.each([
    ['soil', {}, 'Red', { soilType: 'red' }],
    ['drip share', { soilType: 'red', irrigation: 'drip' }, 'Most of it', { wettedAreaPct: 70 }],
  ])('saves the assumed %s in one tap', async (_, plot, optionLabel, expectedFields) => {
    const { api } = await openPlotScreen('PlotIrrigation', { plot });
    await pressControl(optionLabel, 'radio');
    await expectRequestBody(api, 'PUT /plots/', expectedFields);
  });
});

describe('pump flow', () => {
  it('turns a drum filled in ३० seconds into 400 litres a minute', async () => {
    const { api } = await openPlotScreen('PumpFlow');
    await enterText('Time to fill the drum', '३०');
    await pressControl('Save');
    await expectRequestBody(api, 'PUT /plots/', { pumpFlowLpm: 400 });
  });

  it('explains a fill time of 0', async () => {
    await openPlotScreen('PumpFlow');
    await enterText('Time to fill the drum', '0');
    await pressControl('Save');
    expect(await screen.findByText('Enter 1 or more.')).toBeOnTheScreen();
  });
});
