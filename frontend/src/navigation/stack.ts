import { createStackNavigator, type StackNavigationOptions } from '@react-navigation/stack';
import type { AppRoutes } from './routes';

/** Each role's navigator mounts its own screens on this stack. */
export const Stack = createStackNavigator<AppRoutes>();

/** Screens draw their own header with `ScreenFrame`. */
export const STACK_OPTIONS: StackNavigationOptions = { headerShown: false, cardStyle: { flex: 1 } };

type AppStack = typeof Stack;

declare module '@react-navigation/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- types `useNavigation` by declaration merging
  interface RootNavigator extends AppStack {}
}
