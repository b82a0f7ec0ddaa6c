import { buildFarmWeather, DAY_MS, HOUR_MS, MINUTE_MS } from '@ritumitra/domain';
import { act, screen, within } from '@testing-library/react-native';
import {
  buildFarm,
  buildUser,
  createFakeServices,
  emitSocketEvent,
  pressControl,
  refuseWith,
  renderApp,
} from '../../../__tests__/support';
import { UserStorage } from '../../../store/persistence/userStorage';

/** 10:10 on Monday 13 July 2026 in India. */
const NOW = new Date('2026-07-13T04:40:00Z');
const FIRST_HOUR_MS = Date.parse('2026-07-12T19:00:00Z');
const WEATHER_TAB = ['FarmerTabs', { screen: 'Weather' }];

/** Returns a calm, dry week from Monday, changed by `getOverrides(dayIndex, clockHour)`. */
function buildWeather(getOverrides = () => ({})) {
  const hourly = Array.from({ length: 7 * 24 }, (_, index) => ({
    time: new Date(FIRST_HOUR_MS + index * HOUR_MS).toISOString(),
    tempC: 31,
    rhPct: 58,
    precipMm: 0,
    precipProbPct: 10,
    windKmh: 8,
    cloudCoverPct: 40,
    ...getOverrides(Math.floor(index / 24), index % 24),
  }));
  return buildFarmWeather(
    { fetchedAt: NOW.toISOString(), attribution: 'Test source', hourly },
    NOW,
  );
}

async function renderWeather(weatherReply, stationReply) {
  const farm = buildFarm({ stationId: stationReply ? '1' : null });
  const weatherRoute = `GET /farms/${farm.id}/weather`;
  const app = await renderApp({
    records: { farms: [farm] },
    routes: { [weatherRoute]: weatherReply, [`GET /farms/${farm.id}/station`]: stationReply },
    route: WEATHER_TAB,
  });
  return { ...app, weatherRoute };
}

const findCurrentWeather = async () => within(await screen.findByTestId('current-weather'));

beforeEach(() => jest.useFakeTimers({ now: NOW, advanceTimers: true }));
afterEach(() => jest.useRealTimers());

describe('the Weather tab', () => {
  it('shows the current values', async () => {
    await renderWeather(buildWeather());
    expect(await screen.findByTestId('current-weather')).toHaveTextContent(
      /31°.*58%Humidity.*10%Rain chance.*0mmRain so far/,
    );
  });

  it('shows 7 daily cards', async () => {
    await renderWeather(buildWeather());

    expect(await screen.findAllByTestId('weather-day')).toHaveLength(7);
  });

  it('credits the source of the forecast', async () => {
    await renderWeather(buildWeather());

    expect(await screen.findByText('Weather data: Test source')).toBeOnTheScreen();
  });

  it('flags a windy day with its reason and its calm hours', async () => {
    await renderWeather(
      buildWeather((day, hour) => (day === 1 && hour >= 9 ? { windKmh: 22 } : {})),
    );
    const [monday, tuesday] = await screen.findAllByTestId('weather-day');
    expect(monday).not.toHaveTextContent(/Do not spray/);
    expect(tuesday).toHaveTextContent(/Do not spray · Wind 22 km\/hExcept 6 am to 9 am/);
  });

  it('shows an unknown rain chance as a dash', async () => {
    await renderWeather(
      buildWeather((_day, hour) => ({ precipMm: hour === 23 ? 20 : 0, precipProbPct: null })),
    );
    const [today] = await screen.findAllByTestId('weather-day');
    expect(today).toHaveTextContent(/20 mm.*–$/);
  });

  it('offers no spray window when the rain chance is unknown', async () => {
    await renderWeather(buildWeather(() => ({ precipProbPct: null })));

    await pressControl(/Tue/);

    expect(await screen.findByText('No good time to spray')).toBeOnTheScreen();
  });

  it("steps from one day's spray windows to the next day's", async () => {
    await renderWeather(
      buildWeather((day, hour) => (day === 2 && hour === 15 ? { precipMm: 3 } : {})),
    );
    await pressControl(/Tue/);
    expect(await screen.findByText('6 am to 6 pm')).toBeOnTheScreen();
    await pressControl('Next day');
    expect(screen.getByText('6 am to 11 am, 3 pm to 6 pm')).toBeOnTheScreen();
  });

  describe('opened offline two days later', () => {
    beforeEach(async () => {
      const { api, restartApp } = await renderWeather(buildWeather((day) => ({ tempC: 20 + day })));
      await findCurrentWeather();
      api.isOffline = true;
      jest.setSystemTime(NOW.getTime() + 2 * DAY_MS);
      await restartApp();
    });

    it('starts at the current day', async () => {
      expect((await findCurrentWeather()).getByText('22°')).toBeOnTheScreen();
      expect(screen.getAllByTestId('weather-day')).toHaveLength(5);
    });

    it('states the age of the forecast', async () => {
      expect(await screen.findByText('No internet. Updated at 13 Jul, 10:10 am')).toBeOnTheScreen();
      expect(screen.getByText(/over 12 hours old/)).toBeOnTheScreen();
    });

    it('states when the forecast ends', async () => {
      expect(await screen.findByText(/no forecast after 19 Jul/)).toBeOnTheScreen();
    });
  });

  it('says that the forecast is missing, and shows it once the server has one', async () => {
    const { api, weatherRoute } = await renderWeather(refuseWith(503, 'forecast_unavailable'));
    await screen.findByText('No forecast yet');
    api.routes[weatherRoute] = buildWeather();
    expect(
      await screen.findByTestId('current-weather', {}, { timeout: MINUTE_MS, interval: 1000 }),
    ).toBeOnTheScreen();
  });

  it('waits for a farm that is in the outbox, and loads once it is sent', async () => {
    const [user, farm, services] = [buildUser(), buildFarm(), createFakeServices()];
    await new UserStorage(services.storage, user.id).saveOutboxEntry({
      sequence: 1,
      entity: 'farms',
      recordId: farm.id,
      parentId: null,
      request: { method: 'PUT', url: `/farms/${farm.id}`, data: farm },
      localChange: { type: 'put', record: farm },
      queuedAt: NOW.toISOString(),
      refusalCode: null,
    });
    const routes = { [`GET /farms/${farm.id}/weather`]: buildWeather() };
    const { api } = await renderApp({ user, services, routes, route: WEATHER_TAB });
    expect(await screen.findByText(/This farm is saved on your phone/)).toBeOnTheScreen();

    api.routes[`PUT /farms/${farm.id}`] = farm;
    await emitSocketEvent('sync:available');
    expect(await screen.findByTestId('current-weather')).toBeOnTheScreen();
  });

  it("shows the station's values only while it is online", async () => {
    const lastSeen = new Date(NOW.getTime() - 28 * MINUTE_MS).toISOString();
    const latestReading = { ts: lastSeen, airTempC: 29, rhPct: 66 };
    await renderWeather(buildWeather(), {
      serial: 'RM-1',
      status: 'online',
      lastSeen,
      latestReading,
      rainTodayMm: 0,
    });
    expect(
      await screen.findByRole('button', { name: /Measured by your station/ }),
    ).toHaveTextContent(/66%.*29°/);

    await act(() => jest.advanceTimersByTimeAsync(4 * MINUTE_MS));
    expect(screen.queryByText('Measured by your station')).toBeNull();
  });

  it('offers to add a farm when there is none', async () => {
    await renderApp({ route: WEATHER_TAB });
    expect(await screen.findByText('Add your first farm')).toBeOnTheScreen();
  });
});
