import { screen, waitFor } from '@testing-library/react-native';
import {
  buildUser,
  enterText,
  getCurrentRouteName,
  pressControl,
  renderApp,
} from '../../../__tests__/support';

function renderNewUser(language = 'en') {
  return renderApp({ language, user: buildUser({ name: null, district: null, language }) });
}

function expectProfilePatch(api, body) {
  return waitFor(() => expect(api.requests).toContainEqual({ route: 'PATCH /me', body }));
}

describe('profile setup', () => {
  it('requires a name and a district', async () => {
    await renderNewUser();
    await pressControl('Continue');
    expect(await screen.findAllByText('This is needed.')).toHaveLength(2);
  });

  it('saves a district that was suggested in Marathi', async () => {
    const { api } = await renderNewUser('mr');
    await enterText('तुमचे नाव', 'रमेश');
    await enterText('जिल्हा', 'नाशि');
    await pressControl(/नाशिक/);
    await pressControl('पुढे चला');
    await expectProfilePatch(api, { name: 'रमेश', district: 'नाशिक' });
  });

  it('reaches Home when adding a farm is skipped', async () => {
    await renderNewUser();
    await enterText('Your name', 'Ramesh');
    await enterText('District', 'Nashik');
    await pressControl('Continue');
    await pressControl('Skip for now');
    expect(getCurrentRouteName()).toBe('Home');
  });
});

describe('profile form', () => {
  it('accepts a district that is not listed', async () => {
    const { api } = await renderApp({ route: ['ProfileForm'] });
    await enterText('District', ' Vav-Tharad ');
    await pressControl('Save');
    await expectProfilePatch(api, { name: 'Ramesh', district: 'Vav-Tharad' });
  });

  it('adds the state to a name that two districts share', async () => {
    await renderApp({ route: ['ProfileForm'] });
    await enterText('District', 'bilas');
    await pressControl(/Himachal Pradesh/);
    expect(screen.getByLabelText('District')).toHaveDisplayValue('Bilaspur, Himachal Pradesh');
  });
});
