import { screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { pressControl, refuseWith, renderApp } from '../../../__tests__/support';

const renderSettings = (routes) => renderApp({ route: ['Settings'], routes });

const muteWeatherAlerts = () => pressControl('Weather', 'switch');

describe('Settings', () => {
  it('changes the language without the network', async () => {
    const { api } = await renderSettings();
    api.isOffline = true;
    await pressControl('Language');
    await pressControl('ಕನ್ನಡ', 'radio');
    expect(await screen.findByText('ನನ್ನ ಹೊಲಗಳು')).toBeOnTheScreen();
  });

  it('sends a muted alert type to the server', async () => {
    const { api } = await renderSettings();
    await muteWeatherAlerts();
    expect(api.requests.find(({ route }) => route === 'PATCH /me').body.alertToggles).toMatchObject(
      { weather: false, pest: true },
    );
  });

  it('dials the care number from the remote config', async () => {
    await renderSettings({ 'GET /config': { customerCareNumber: '18000000000' } });
    await pressControl('Call for help');
    expect(openURL).toHaveBeenCalledWith('tel:18000000000');
  });

  it('warns of unsent writes before signing out', async () => {
    await renderSettings();
    await muteWeatherAlerts();
    await pressControl('Sign out');
    expect(await screen.findByText(/1 change has not been sent/)).toBeOnTheScreen();
  });

  it('leaves nothing of the user on the phone after account deletion', async () => {
    const { services, user } = await renderSettings({ 'DELETE /me': '' });
    await muteWeatherAlerts();
    await pressControl('Delete my account');
    await pressControl('Delete');
    await screen.findByText('Send code');
    expect([...services.storage.values].join()).not.toContain(user.id);
  });
});

describe('a refused write', () => {
  beforeEach(async () => {
    await renderSettings({ 'PATCH /me': refuseWith(400, 'validation_failed') });
    await muteWeatherAlerts();
    await pressControl('Changes to send');
  });

  it('is listed with its reason', async () => {
    expect(await screen.findByText(/Some details are not right/)).toBeOnTheScreen();
  });

  it('can be discarded', async () => {
    await pressControl('Discard');
    await pressControl('Discard');
    expect(await screen.findByText('Everything has been sent')).toBeOnTheScreen();
  });
});
