import { useIsFocused } from '@react-navigation/native';
import { useAppSelector } from './useRuntime';

const POLLING_INTERVAL_MS = 15_000;

/** Returns RTK Query options that poll while the screen is visible and the socket is down. */
export function useFallbackPolling() {
  const isFocused = useIsFocused();
  const isSocketConnected = useAppSelector((state) => state.connection.isSocketConnected);
  return { pollingInterval: isFocused && !isSocketConnected ? POLLING_INTERVAL_MS : 0 };
}
