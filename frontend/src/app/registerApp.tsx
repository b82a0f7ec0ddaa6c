import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';
import type { DeviceServices } from '../services/deviceServices';
import { AppRoot } from './AppRoot';

/** Starts the app on `services`. `overlay` is drawn above every screen. */
export function registerApp(services: DeviceServices, overlay?: ReactNode): void {
  void preventAutoHideAsync();
  registerRootComponent(() => <AppRoot services={services} overlay={overlay} />);
}
