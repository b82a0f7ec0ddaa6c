import { addDays, DAY_MS } from '@ritumitra/domain';
import { act, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import {
  emitSocketEvent,
  expectRequestBody,
  extendSyncReply,
  getToday,
  pressControl,
  refuseWith,
  renderApp,
} from '../../../__tests__/support';
import { buildAlert, buildDryPlot } from '../../irrigation/__tests__/dryPlot';

function expectAdviceText(pattern) {
  return waitFor(() => expect(screen.getByTestId('advice-card')).toHaveTextContent(pattern));
}

describe('Home', () => {
  it('gives the litres, pump time and soil moisture of a dry plot', async () => {
    await renderApp(buildDryPlot({ plot: { pumpFlowLpm: 500 } }));
    await expectAdviceText(/Water today.*2,06,397.*11 h 28 min.*Soil moisture now 18%/);
  });

  it('shows dry soil and the rain that it waits for', async () => {
    await renderApp(buildDryPlot({ forecast: { rainNext48hMm: 12 } }));
    await expectAdviceText(/The soil is dry, but 12 mm of rain.*Soil moisture now 18%/);
  });

  it('does not assume that a rainfed plot can be watered', async () => {
    await renderApp(buildDryPlot({ plot: { irrigation: 'rainfed' } }));
    await expectAdviceText(/if you can get water/);
  });

  it("does not present an earlier day's status as today's", async () => {
    await renderApp(buildDryPlot({ now: new Date(Date.now() - 3 * DAY_MS) }));
    await expectAdviceText(/The soil may be dry/);
    expect(screen.queryByText(/2,06,397|Soil moisture now/)).toBeNull();
  });

  it('follows an alert that is newer than the status', async () => {
    const now = new Date(Date.now() - 1000);
    const { plot, records, routes } = buildDryPlot({
      now,
      latestProbeValue: { vwcPct: 30, timeMs: now.getTime() },
    });
    const { api } = await renderApp({ records, routes });
    await expectAdviceText(/No water needed today/);

    const alert = buildAlert(plot, 'irrigation', { createdAt: new Date().toISOString() });
    extendSyncReply(api, { alerts: [alert] });
    await emitSocketEvent('sync:available');
    await expectAdviceText(/Water today/);
  });

  it("renews the advice after a station's reading", async () => {
    const { farm, records, routes } = buildDryPlot();
    const farms = [{ ...farm, stationId: '1' }];
    const { api } = await renderApp({ records: { ...records, farms }, routes });
    await expectAdviceText(/Soil moisture now 18%/);

    const route = `GET /farms/${farm.id}/irrigation-status`;
    api.routes[route] = { ...routes[route], items: [{ ...routes[route].items[0], vwcPct: 17 }] };
    const reading = { ts: new Date().toISOString(), soilMoistureVwc: 17 };
    await emitSocketEvent('station:reading', { farmId: farm.id, reading });
    await expectAdviceText(/Soil moisture now 17%/);
  });

  it('refetches the weather on a pull to refresh', async () => {
    const { farm, records, routes } = buildDryPlot();
    const weatherRoute = `GET /farms/${farm.id}/weather`;
    const emptyForecast = { fetchedAt: new Date().toISOString(), hourly: [] };
    const { api } = await renderApp({
      records,
      routes: { ...routes, [weatherRoute]: emptyForecast },
    });
    await screen.findByText('No forecast yet');
    api.requests = [];

    await act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

    expect(api.requests).toContainEqual({ route: weatherRoute });
  });

  it('opens on the stored advice without a network', async () => {
    const { api, restartApp } = await renderApp(buildDryPlot());
    await expectAdviceText(/2,06,397/);
    api.isOffline = true;
    await restartApp();
    await expectAdviceText(/2,06,397/);
  });

  it('remembers Done across a restart without a network', async () => {
    const { plot, records, routes } = buildDryPlot();
    const { api, restartApp } = await renderApp({
      records: { ...records, alerts: [buildAlert(plot, 'irrigation')] },
      routes,
    });
    await expectAdviceText(/Soil moisture now/);
    api.isOffline = true;
    await pressControl(/Water today/);
    await pressControl('Done');
    await restartApp();
    await expectAdviceText(/Watered today/);
  });

  it('says why the advice could not be loaded', async () => {
    const { farm, records } = buildDryPlot();
    await renderApp({
      records,
      routes: {
        [`GET /farms/${farm.id}/irrigation-status`]: refuseWith(503, 'service_unavailable'),
      },
    });
    await expectAdviceText(/The service is down/);
  });

  it('offers to close a plot that is past its calendar', async () => {
    const dryPlot = buildDryPlot({ plot: { sowingDate: addDays(getToday(), -200) } });
    const { api } = await renderApp(dryPlot);
    await pressControl('Yes, it is harvested');
    await pressControl('Mark as harvested');
    await expectRequestBody(api, `PUT /plots/${dryPlot.plot.id}`, {
      status: 'harvested',
    });
  });
});
