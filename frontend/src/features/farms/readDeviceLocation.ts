import type { GeoLocation } from '@ritumitra/domain';
import {
  Accuracy,
  getCurrentPositionAsync,
  hasServicesEnabledAsync,
  type LocationObject,
  requestForegroundPermissionsAsync,
} from 'expo-location';

export const GPS_TIMEOUT_MS = 30_000;

export type GpsFailure = 'denied' | 'disabled' | 'unavailable';

/** Asks for the location permission if needed, then for one GPS fix. */
export async function readDeviceLocation(): Promise<GeoLocation | GpsFailure> {
  try {
    const { granted } = await requestForegroundPermissionsAsync();
    if (!granted) return (await hasServicesEnabledAsync()) ? 'denied' : 'disabled';
    // Android offers to switch location on during this request, so that is not checked before it.
    const { coords } = await requestPosition();
    return { lat: coords.latitude, lon: coords.longitude };
  } catch {
    return (await hasServicesEnabledAsync()) ? 'unavailable' : 'disabled';
  }
}

/** expo-location has no timeout of its own. */
function requestPosition(): Promise<LocationObject> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`No GPS fix within ${GPS_TIMEOUT_MS} ms`)),
      GPS_TIMEOUT_MS,
    );
    getCurrentPositionAsync({ accuracy: Accuracy.High })
      .finally(() => clearTimeout(timer))
      .then(resolve, reject);
  });
}
