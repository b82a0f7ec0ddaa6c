import { useEffect, useState } from 'react';

interface LoadState<Value> {
  /** The latest value. It stays while the next one loads. */
  value?: Value;
  hasFailed: boolean;
}

/** Calls `load` whenever its identity changes. */
export function useLoadedValue<Value>(load: () => Promise<Value>) {
  const [state, setState] = useState<LoadState<Value>>({ hasFailed: false });
  const [attemptCount, setAttemptCount] = useState(1);

  useEffect(() => {
    let isCurrent = true;
    load().then(
      (value) => isCurrent && setState({ value, hasFailed: false }),
      () => isCurrent && setState({ hasFailed: true }),
    );
    return () => {
      isCurrent = false;
    };
  }, [load, attemptCount]);

  return { ...state, retry: () => setAttemptCount(attemptCount + 1) };
}
