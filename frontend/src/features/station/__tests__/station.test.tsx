import { DAY_MS, HOUR_MS } from '@ritumitra/domain';
import { screen } from '@testing-library/react-native';
import {
  buildFarm,
  buildPlot,
  emitSocketEvent,
  enterText,
  extendSyncReply,
  pressControl,
  refuseWith,
  renderApp,
} from '../../../__tests__/support';

const SERIAL = 'RM-20418';
const farm = buildFarm({ stationId: '1' });
const plot = buildPlot(farm, { usesSoilMoistureSensor: true });
const STATION_PATH = `/farms/${farm.id}/station`;

function buildReading({ ageMs = 0, ...values } = {}) {
  return {
    ts: new Date(Date.now() - ageMs).toISOString(),
    soilMoistureVwc: 18,
    soilTempC: 27,
    leafWetness: 3,
    leafTempC: 30,
    rainMm: 0,
    airTempC: 31,
    rhPct: 58,
    ...values,
  };
}

/** The status is always `online`, as it is in a response that was cached long ago. */
function buildStation(latestReading = buildReading()) {
  return {
    serial: SERIAL,
    status: 'online',
    lastSeen: latestReading.ts,
    latestReading,
    rainTodayMm: 1.25,
  };
}

function buildIrrigationStatus(hasProbeFault) {
  const item = {
    plotId: plot.id,
    status: 'none_needed',
    cause: 'no_data',
    dataSource: 'sensor',
    hasProbeFault,
    isPastCalendar: false,
    nextWateringDate: null,
    dose: null,
    vwcPct: null,
    readingTs: null,
    wiltingPointPct: 9,
    refillPointPct: 22,
    fieldCapacityPct: 35,
    rainNext48hMm: null,
    lastWatering: null,
    seasonLitres: 0,
    outlook: [],
  };
  return { items: [item], nextCursor: null, calculatedAt: new Date().toISOString() };
}

function renderStation({
  stationId = farm.stationId,
  reading = buildReading(),
  hasProbeFault = false,
} = {}) {
  return renderApp({
    records: { farms: [{ ...farm, stationId }], plots: [plot] },
    route: ['Station', { farmId: farm.id }],
    routes: {
      [`GET ${STATION_PATH}`]: buildStation(reading),
      [`PUT ${STATION_PATH}`]: buildStation(reading),
      [`DELETE ${STATION_PATH}`]: '',
      [`GET ${STATION_PATH}/readings`]: ({ params }) => ({
        range: params.range,
        intervalMinutes: 60,
        items: [reading],
      }),
      [`GET /farms/${farm.id}/irrigation-status`]: buildIrrigationStatus(hasProbeFault),
    },
  });
}

async function submitSerial(serial) {
  await enterText('Station serial number', serial);
  await pressControl('Link station');
}

describe('linking a station', () => {
  it('ignores case, spaces and Devanagari digits in the serial', async () => {
    const { api } = await renderStation({ stationId: null });
    await submitSerial(' rm - २०४१८ ');
    expect(api.requests).toContainEqual({ route: `PUT ${STATION_PATH}`, body: { serial: SERIAL } });
  });

  it('replaces the form with the station once it is linked', async () => {
    const { api } = await renderStation({ stationId: null });
    extendSyncReply(api, { farms: [{ ...farm, revision: 2 }] });
    await submitSerial(SERIAL);
    expect(await screen.findByText('Last seen just now')).toBeOnTheScreen();
  });

  it('says that another farm uses the station', async () => {
    const { api } = await renderStation({ stationId: null });
    api.routes[`PUT ${STATION_PATH}`] = refuseWith(409, 'station_in_use');
    await submitSerial(SERIAL);
    expect(await screen.findByText('Station already in use')).toBeOnTheScreen();
  });

  it('explains a serial with invalid characters in a translated message', async () => {
    await renderStation({ stationId: null });
    await submitSerial('RM#20418');
    expect(await screen.findByText(/No station has this number/)).toBeOnTheScreen();
  });

  it('unlinks after a confirmation', async () => {
    const { api } = await renderStation();
    await pressControl('Unlink station');
    await pressControl('Unlink');
    expect(api.requests).toContainEqual({ route: `DELETE ${STATION_PATH}` });
  });
});

describe('a linked station', () => {
  it('is stale after 3 hours, with advice from the forecast only', async () => {
    await renderStation({ reading: buildReading({ ageMs: 3 * HOUR_MS }) });
    expect(await screen.findByText(/Advice uses the forecast only/)).toBeOnTheScreen();
    expect(screen.getByText('Stale')).toBeOnTheScreen();
  });

  it('does not show the rain of an earlier day as rain today', async () => {
    await renderStation({ reading: buildReading({ ageMs: DAY_MS }) });
    expect(await screen.findByRole('button', { name: /Rain today/ })).toHaveTextContent(/–/);
  });

  it('compares soil moisture with the refill point', async () => {
    await renderStation();
    expect(await screen.findByText('Below refill point')).toBeOnTheScreen();
  });

  it('reports a faulty probe instead of dry soil', async () => {
    await renderStation({ reading: buildReading({ soilMoistureVwc: 1 }), hasProbeFault: true });
    expect(await screen.findByText(/The soil sensor reads almost zero/)).toBeOnTheScreen();
    expect(screen.queryByText('Below refill point')).toBeNull();
  });

  it('charts the selected sensor over the selected period', async () => {
    await renderStation();
    await pressControl(/Rain today/);
    await pressControl('7 days', 'tab');
    expect(await screen.findByRole('img', { name: 'Chart: Rain, 7 days' })).toBeOnTheScreen();
  });

  it('shows a reading from the socket without waiting for a request', async () => {
    const { api } = await renderStation();
    await screen.findByText('58');
    api.isOffline = true;
    await emitSocketEvent('station:reading', {
      farmId: farm.id,
      serial: SERIAL,
      reading: buildReading({ rhPct: 91 }),
    });
    expect(await screen.findByText('91')).toBeOnTheScreen();
  });

  it('renews the rain total after a reading from the socket', async () => {
    const { api } = await renderStation();
    await screen.findByText('1.25');
    api.routes[`GET ${STATION_PATH}`] = { ...buildStation(), rainTodayMm: 4.5 };
    await emitSocketEvent('station:reading', {
      farmId: farm.id,
      serial: SERIAL,
      reading: buildReading(),
    });
    expect(await screen.findByText('4.5')).toBeOnTheScreen();
  });

  it('shows cached values with their time after a restart offline', async () => {
    const { api, restartApp } = await renderStation();
    await screen.findByText('58');
    api.isOffline = true;
    await restartApp();
    expect(await screen.findByText(/No internet. Updated at/)).toBeOnTheScreen();
    expect(screen.getByText('58')).toBeOnTheScreen();
  });
});
