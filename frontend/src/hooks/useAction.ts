import { useRef, useState } from 'react';

/** Wraps `action` for a button: a concurrent call is ignored, and a rejection sets `error`. */
export function useAction<Args extends unknown[]>(action: (...args: Args) => Promise<unknown>) {
  const [state, setState] = useState<{ isRunning: boolean; error?: unknown }>({ isRunning: false });
  // Two taps can arrive before the render that disables the button.
  const isLocked = useRef(false);

  function run(...args: Args): void {
    if (isLocked.current) return;
    isLocked.current = true;
    setState({ isRunning: true });
    action(...args)
      .then(() => setState({ isRunning: false }))
      .catch((error: unknown) => setState({ isRunning: false, error }))
      .finally(() => {
        isLocked.current = false;
      });
  }

  return { ...state, run };
}
