import { screen, waitFor } from '@testing-library/react-native';
import {
  buildUser,
  emitSocketEvent,
  enterText,
  getCurrentRouteName,
  pressControl,
  refuseWith,
  renderApp,
} from '../../../__tests__/support';

function renderSignedOut(routes = {}) {
  return renderApp({ user: null, routes: { 'POST /auth/request-code': '', ...routes } });
}

async function submitPhone(phone = '98765 43210') {
  await enterText('Mobile number', phone);
  await pressControl('Send code');
}

async function submitCode() {
  await submitPhone();
  await enterText('6-digit code', '123456');
  await pressControl('Sign in');
}

describe('language picker', () => {
  it('leads to sign-in in the chosen language', async () => {
    await renderApp({ user: null, language: null });
    await pressControl('मराठी', 'radio');
    await pressControl('पुढे चला');
    expect(await screen.findByRole('button', { name: 'कोड पाठवा' })).toBeOnTheScreen();
  });
});

describe('sign-in', () => {
  it('sends a number typed in Devanagari digits as E.164', async () => {
    const { api } = await renderSignedOut();
    await submitPhone('९८७६५४३२१०');
    expect(api.requests.at(-1).body).toEqual({ phone: '+919876543210', language: 'en' });
  });

  it('explains an incomplete number', async () => {
    await renderSignedOut();
    await submitPhone('98765');
    expect(await screen.findByText('Enter a 10-digit mobile number.')).toBeOnTheScreen();
  });

  it('says that it needs the network', async () => {
    const { api } = await renderSignedOut();
    api.isOffline = true;
    await submitPhone();
    expect(await screen.findByText(/needs the internet/)).toBeOnTheScreen();
  });

  it('explains a wrong code', async () => {
    await renderSignedOut({ 'POST /auth/verify': refuseWith(400, 'invalid_code') });
    await submitCode();
    expect(await screen.findByText(/code is wrong/)).toBeOnTheScreen();
  });

  it.each([
    ['ProfileSetup', null],
    ['Home', 'Ramesh'],
  ])('opens %s for a user whose name is %j', async (expectedRouteName, name) => {
    await renderSignedOut({ 'POST /auth/verify': { token: 'secret', user: buildUser({ name }) } });
    await submitCode();
    await waitFor(() => expect(getCurrentRouteName()).toBe(expectedRouteName));
  });

  it('keeps the token in secure storage only', async () => {
    const { services } = await renderSignedOut({
      'POST /auth/verify': { token: 'secret', user: buildUser() },
    });
    await submitCode();
    await waitFor(() => expect([...services.secureStorage.values].join()).toContain('secret'));
    expect([...services.storage.values].join()).not.toContain('secret');
  });
});

describe('a stored session', () => {
  it('opens Home without the network', async () => {
    const { api, restartApp } = await renderApp();
    api.isOffline = true;
    await restartApp();
    expect(getCurrentRouteName()).toBe('Home');
  });

  it('returns to sign-in after a 401', async () => {
    const { api } = await renderApp();
    api.routes['GET /sync'] = refuseWith(401, 'unauthenticated');
    await emitSocketEvent('sync:available');
    expect(await screen.findByText(/Please sign in again/)).toBeOnTheScreen();
  });
});
