import type { GeoLocation } from '@ritumitra/domain';
import { useRef, useState } from 'react';
import { type GpsFailure, readDeviceLocation } from '../readDeviceLocation';

export function useGpsRequest(onFix: (location: GeoLocation) => void) {
  const [state, setState] = useState<{ isLocating: boolean; failure?: GpsFailure }>({
    isLocating: false,
  });
  const currentRequest = useRef<Promise<unknown>>(null);

  async function startRequest(): Promise<void> {
    const request = readDeviceLocation();
    currentRequest.current = request;
    setState({ isLocating: true });
    const result = await request;
    if (currentRequest.current !== request) return;

    if (typeof result === 'string') {
      setState({ isLocating: false, failure: result });
    } else {
      setState({ isLocating: false });
      onFix(result);
    }
  }

  /** Clears a failure, and discards the result of a running request. */
  function cancelRequest(): void {
    currentRequest.current = null;
    setState({ isLocating: false });
  }

  return { ...state, startRequest, cancelRequest };
}
