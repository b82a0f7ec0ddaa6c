import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { getItemAsync } from 'expo-secure-store';
import { Platform } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { NativeDatePicker } from '../services/device/NativeDatePicker';
import { secureStorage } from '../services/device/secureStorage';
import { setTimeZone, SYSTEM_TIME_ZONE } from './support/timeZone';

jest.mock('expo-secure-store', () => {
  const keychain = jest.requireActual('./support/memoryStorage').createMemorySecureStorage();
  return { getItemAsync: jest.fn(keychain.getItem), setItemAsync: keychain.setItem };
});

const getPicker = () => screen.UNSAFE_getByType('DateTimePicker');

const buildPicker = (onPick = jest.fn()) => (
  <NativeDatePicker label="Date" value="2026-07-05" onPick={onPick} onDismiss={jest.fn()} />
);

const renderPicker = (onPick) => render(buildPicker(onPick), { wrapper: PaperProvider });

function pickDate(date) {
  fireEvent(getPicker(), 'valueChange', {}, date);
  if (Platform.OS === 'ios') fireEvent.press(screen.getByText('Select'));
}

describe.each([
  ['Asia/Kolkata', '+05:30'],
  ['Pacific/Kiritimati', '+14:00'],
  ['Pacific/Pago_Pago', '-11:00'],
])('the date picker in %s', (timeZone, utcOffset) => {
  beforeAll(() => setTimeZone(timeZone));
  afterAll(() => setTimeZone(SYSTEM_TIME_ZONE));

  it('opens on the given day', () => {
    renderPicker();
    expect(getPicker().props.value).toEqual(new Date(`2026-07-05T12:00${utcOffset}`));
  });

  it.each(['00:00', '23:59'])('returns the day of a date picked at %s', (time) => {
    const onPick = jest.fn();
    renderPicker(onPick);
    pickDate(new Date(`2026-08-01T${time}${utcOffset}`));
    expect(onPick).toHaveBeenCalledWith('2026-08-01');
  });
});

if (Platform.OS === 'android') {
  describe("Android's date picker", () => {
    it('keeps its handlers when the form renders again', () => {
      renderPicker();
      const { onValueChange, onDismiss } = getPicker().props;
      screen.rerender(buildPicker());
      expect(getPicker().props).toMatchObject({ onValueChange, onDismiss });
    });
  });
}

describe('secure storage', () => {
  beforeEach(() => secureStorage.setItem('session', 'token'));

  it('returns a stored value', async () => {
    expect(await secureStorage.getItem('session')).toBe('token');
  });

  it('ignores a keychain value from before a reinstall', async () => {
    await AsyncStorage.clear();
    expect(await secureStorage.getItem('session')).toBeNull();
  });

  it('treats a value that cannot be decrypted as absent', async () => {
    getItemAsync.mockRejectedValueOnce(new Error('Could not decrypt the value'));
    expect(await secureStorage.getItem('session')).toBeNull();
  });
});
