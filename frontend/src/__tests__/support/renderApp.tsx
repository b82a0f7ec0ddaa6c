import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { io } from 'socket.io-client';
import { AppRoot } from '../../app/AppRoot';
import { navigationRef } from '../../navigation/routes';
import { savePreferences, saveSession } from '../../store/persistence/deviceStorage';
import { createFakeServices } from './fakeServices';
import { buildUser } from './recordBuilders';
import { installStubApi } from './stubApi';

/**
 * Renders the whole app, with its real store and translations, on a stub API. `user: null` starts
 * signed out, and `route` is the `[name, params]` of a screen to open.
 */
export async function renderApp({
  language = 'en',
  user = buildUser({ language }),
  records = {},
  routes = {},
  route,
  services = createFakeServices(),
} = {}) {
  const api = installStubApi({ records, routes });
  await savePreferences(services.storage, { language });
  if (user) await saveSession(services.secureStorage, { token: 'token', user });

  async function mountApp() {
    render(<AppRoot services={services} />);
    await waitFor(() => expect(navigationRef.isReady()).toBe(true));
    if (route) await openScreen(...route);
  }
  await mountApp();

  return {
    api,
    services,
    user,
    /** Closes the app and opens it again on the same storage. */
    async restartApp() {
      await screen.unmountAsync();
      await mountApp();
    },
  };
}

export function openScreen(name, params) {
  return act(async () => navigationRef.navigate(name, params));
}

export function getCurrentRouteName() {
  return navigationRef.getCurrentRoute().name;
}

export function emitSocketEvent(eventName, payload) {
  return act(async () => io.mock.results.at(-1).value.emit(eventName, payload));
}

export function returnFromBackground() {
  return act(async () =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')),
  );
}

export async function pressControl(name, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

export async function enterText(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}
