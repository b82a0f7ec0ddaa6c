import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ComponentProps, useEffect } from 'react';
import { ErrorView } from '../components/ui';

/** Replaces the splash screen when the runtime cannot start. */
export function StartupErrorView(props: ComponentProps<typeof ErrorView>) {
  useEffect(() => hideSplashScreen(), []);
  return <ErrorView {...props} />;
}
