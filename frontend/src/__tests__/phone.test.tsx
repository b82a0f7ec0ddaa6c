import { StackActions } from '@react-navigation/native';
import { act, isHiddenFromAccessibility, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, DeviceEventEmitter, Platform } from 'react-native';
import { io } from 'socket.io-client';
import { AppRoot } from '../app/AppRoot';
import { navigationRef } from '../navigation/routes';
import {
  buildFarm,
  buildPlot,
  createFakeServices,
  enterText,
  getCurrentRouteName,
  pressControl,
  renderApp,
  returnFromBackground,
} from './support';

const TASK_TITLE_LABEL = 'What is to be done?';

const pressBackButton = () => act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
const swipeBack = () => act(async () => navigationRef.dispatch(StackActions.pop()));
const navigateBack = Platform.select({ android: pressBackButton, ios: swipeBack });

function renderTaskForm() {
  const farm = buildFarm();
  const plot = buildPlot(farm);
  return renderApp({
    records: { farms: [farm], plots: [plot] },
    route: ['TaskForm', { plotId: plot.id }],
  });
}

describe("the system's back action on a form", () => {
  it('leaves an untouched form', async () => {
    await renderTaskForm();
    await navigateBack();
    expect(getCurrentRouteName()).toBe('Home');
  });

  it('keeps unsaved text when the farmer stays', async () => {
    await renderTaskForm();
    await enterText(TASK_TITLE_LABEL, 'Repair the fence');
    await navigateBack();
    await pressControl('Stay here');
    expect(screen.getByLabelText(TASK_TITLE_LABEL)).toHaveDisplayValue('Repair the fence');
  });

  it('leaves an unsaved form once the farmer confirms', async () => {
    await renderTaskForm();
    await enterText(TASK_TITLE_LABEL, 'Repair the fence');
    await navigateBack();
    await pressControl('Leave');
    expect(getCurrentRouteName()).toBe('Home');
  });
});

if (Platform.OS === 'android') {
  describe('the back button', () => {
    it('closes only the open sheet', async () => {
      await renderApp({ route: ['Settings'] });
      await pressControl('Language');
      const option = screen.getByText('ಕನ್ನಡ');
      await pressBackButton();
      expect(option).not.toBeOnTheScreen();
      expect(getCurrentRouteName()).toBe('Settings');
    });

    it('closes only the open dialog', async () => {
      await renderApp({ route: ['Settings'] });
      await pressControl('Sign out');
      const cancelButton = screen.getByText('Cancel');
      await pressBackButton();
      expect(cancelButton).not.toBeOnTheScreen();
      expect(getCurrentRouteName()).toBe('Settings');
    });
  });
}

describe('a screen reader', () => {
  it.each([
    ['dialog', 'Sign out'],
    ['sheet', 'Language'],
  ])('cannot reach the controls behind an open %s', async (_overlay, controlName) => {
    await renderApp({ route: ['Settings'] });
    const backButton = await screen.findByRole('button', { name: 'Back' });

    await pressControl(controlName);

    expect(isHiddenFromAccessibility(backButton)).toBe(true);
  });

  it('reaches the controls again once the dialog is closed', async () => {
    await renderApp({ route: ['Settings'] });
    await pressControl('Sign out');

    await pressControl('Cancel');

    expect(screen.getByRole('button', { name: 'Back' })).toBeOnTheScreen();
  });
});

if (Platform.OS === 'ios') {
  describe('VoiceOver', () => {
    it.each([
      ['an error banner', 'Correct the items marked in red.'],
      ["a field's error", 'This is needed.'],
    ])('announces %s', async (_source, expectedMessage) => {
      await renderTaskForm();

      await pressControl('Save task');

      expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
        expectedMessage,
        { queue: true },
      );
    });
  });
}

describe('a return from the background', () => {
  it('sends a write that was made offline', async () => {
    const { api } = await renderApp({ route: ['Settings'] });
    await pressControl('Weather', 'switch');
    api.requests = [];
    await returnFromBackground();
    expect(api.requests.map(({ route }) => route)).toContain('PATCH /me');
  });

  it('reconnects the socket', async () => {
    await renderApp();
    const { connect } = io.mock.results.at(-1).value;
    connect.mockClear();
    await returnFromBackground();
    expect(connect).toHaveBeenCalled();
  });
});

describe('a start on unreadable storage', () => {
  it('can be retried', async () => {
    const services = createFakeServices();
    jest.spyOn(services.storage, 'getAllKeys').mockRejectedValueOnce(new Error('disk I/O error'));
    render(<AppRoot services={services} />);
    await pressControl('Try again');
    expect(await screen.findByText('मराठी')).toBeOnTheScreen();
  });
});
