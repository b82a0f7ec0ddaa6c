import { type IsoDate, MINUTE_MS, toIndiaDate } from '@ritumitra/domain';
import { useEffect, useMemo, useState } from 'react';
import { AppState } from 'react-native';
import { useAppSelector } from './useRuntime';

/** Returns the time by the server's clock, renewed each minute and on return from the background. */
export function useNow(): Date {
  // Whole minutes, so that the latency of each pull does not render every caller again.
  const offsetMinutes = useAppSelector((state) =>
    Math.round(state.records.checkpoint.clockOffsetMs / MINUTE_MS),
  );
  const [deviceTimeMs, setDeviceTimeMs] = useState(Date.now);

  useEffect(() => {
    const updateTime = () => setDeviceTimeMs(Date.now());
    const timer = setInterval(updateTime, MINUTE_MS);
    const subscription = AppState.addEventListener('change', updateTime);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, []);

  return useMemo(
    () => new Date(deviceTimeMs + offsetMinutes * MINUTE_MS),
    [deviceTimeMs, offsetMinutes],
  );
}

export function useToday(): IsoDate {
  return toIndiaDate(useNow());
}
