import { MAX_FARMS_PER_USER } from '@ritumitra/domain';
import { act, screen, waitFor } from '@testing-library/react-native';
import * as Location from 'expo-location';
import {
  buildActivity,
  buildFarm,
  buildPlot,
  buildUser,
  enterText,
  expectRequestBody,
  getCurrentRouteName,
  pressControl,
  renderApp,
} from '../../../__tests__/support';
import { serveMapFiles } from '../../map/__tests__/mapAssets';
import { GPS_TIMEOUT_MS, readDeviceLocation } from '../readDeviceLocation';

jest.mock('../../../../assets/map', () => jest.requireActual('../../map/__tests__/mapAssets'));

const SINNAR_FIX = { coords: { latitude: 19.86, longitude: 74 } };

async function fillNewFarm(options) {
  const app = await renderApp({ route: ['FarmForm'], ...options });
  await enterText('Farm name', 'Wadi farm');
  await enterText('Area', '२.५');
  return app;
}

function openStoredFarm(farm, records) {
  return renderApp({
    records: { farms: [farm], ...records },
    route: ['FarmForm', { farmId: farm.id }],
  });
}

async function confirmPin() {
  await pressControl('Choose on the map');
  await pressControl('My farm is here');
}

beforeEach(() => {
  serveMapFiles();
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.getCurrentPositionAsync.mockResolvedValue(SINNAR_FIX);
});

describe('adding a farm', () => {
  it("saves a pin that starts at the user's district", async () => {
    const { api } = await fillNewFarm({ user: buildUser({ district: 'గుంటూరు' }) });
    await confirmPin();
    await pressControl('Save farm');
    await expectRequestBody(api, 'PUT /farms/', { areaAcres: 2.5, lat: 16.3, lon: 80.457 });
  });

  it('refuses a location that the farmer has not confirmed', async () => {
    await fillNewFarm();
    await pressControl('Save farm');
    expect(await screen.findByText(/Use your location, or choose/)).toBeOnTheScreen();
  });

  it('lists the farm as pending while offline', async () => {
    await fillNewFarm();
    await pressControl('I am at the farm now');
    await pressControl('Save farm');
    expect(await screen.findByRole('button', { name: /Near Sinnar/ })).toHaveTextContent(
      /Wadi farm.*Waiting to send/,
    );
  });

  it('explains a denied location permission', async () => {
    Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });
    await fillNewFarm();
    await pressControl('I am at the farm now');
    expect(await screen.findByText(/not allowed to use your location/)).toBeOnTheScreen();
  });

  it('keeps a confirmed pin when a GPS fix arrives after it', async () => {
    let resolvePosition;
    Location.getCurrentPositionAsync.mockReturnValue(
      new Promise((resolve) => (resolvePosition = resolve)),
    );
    const { api } = await fillNewFarm();
    await pressControl('I am at the farm now');
    await confirmPin();
    await act(async () => resolvePosition(SINNAR_FIX));
    await pressControl('Save farm');
    await expectRequestBody(api, 'PUT /farms/', { lat: 19.997, lon: 73.791 });
  });

  it('explains the farm limit in place of the form', async () => {
    const farms = Array.from({ length: MAX_FARMS_PER_USER }, () => buildFarm());
    await renderApp({ records: { farms }, route: ['FarmForm'] });
    expect(await screen.findByText(/You can have up to 100 farms/)).toBeOnTheScreen();
  });
});

describe('a stored farm', () => {
  it('keeps the fields that the form does not show', async () => {
    const { api } = await openStoredFarm(buildFarm({ rainExclusionDates: ['2026-07-05'] }));
    await enterText('Farm name', 'Hill farm');
    await pressControl('Save farm');
    await expectRequestBody(api, 'PUT /farms/', {
      name: 'Hill farm',
      rainExclusionDates: ['2026-07-05'],
    });
  });

  it('lists the records that are deleted with it', async () => {
    const [farm, otherFarm] = [buildFarm({ stationId: '1' }), buildFarm()];
    const plots = [buildPlot(farm), buildPlot(farm), buildPlot(otherFarm)];
    await openStoredFarm(farm, {
      farms: [farm, otherFarm],
      plots,
      activities: plots.map((plot) => buildActivity(plot)),
    });
    await pressControl('Delete farm');
    expect(await screen.findByLabelText('Delete “Wadi farm”?')).toHaveTextContent(
      /2 plots.*2 work and expense entries.*station will be unlinked/,
    );
  });

  it('is deleted without a prompt about unsaved changes', async () => {
    await openStoredFarm(buildFarm());
    await enterText('Farm name', 'Hill farm');
    await pressControl('Delete farm');
    await pressControl('Delete');
    await waitFor(() => expect(getCurrentRouteName()).toBe('FarmList'));
    expect(screen.getByText('Add your first farm')).toBeOnTheScreen();
  });

  it('becomes current when chosen from the chip', async () => {
    await renderApp({ records: { farms: [buildFarm({ name: 'Hill farm' }), buildFarm()] } });
    await pressControl('Farm: Hill farm');
    await pressControl('Wadi farm', 'radio');
    expect(await screen.findByRole('button', { name: 'Farm: Wadi farm' })).toBeOnTheScreen();
  });
});

describe('readDeviceLocation', () => {
  afterEach(() => jest.useRealTimers());

  it('reports that location services are off', async () => {
    Location.hasServicesEnabledAsync.mockResolvedValue(false);
    Location.getCurrentPositionAsync.mockRejectedValue(new Error('Unsatisfied device settings'));
    expect(await readDeviceLocation()).toBe('disabled');
  });

  it('times out without a fix', async () => {
    jest.useFakeTimers();
    Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
    const result = readDeviceLocation();
    await jest.advanceTimersByTimeAsync(GPS_TIMEOUT_MS);
    expect(await result).toBe('unavailable');
  });
});
