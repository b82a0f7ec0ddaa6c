import throttle from 'lodash/throttle';
import { useEffect } from 'react';
import { useRuntime } from '../../../hooks';
import { expertApi } from '../store/expertApi';

const MIN_REFETCH_INTERVAL_MS = 2000;

/** `connect` covers the events that were missed while the socket was down. */
const EVENT_NAMES = ['connect', 'question:update'] as const;

/** Fetches the expert's lists and open thread again when the server reports a change. */
export function useLiveQuestions(): void {
  const { socket, store } = useRuntime();
  useEffect(() => {
    const refetchQuestions = throttle(() => {
      store.dispatch(expertApi.util.invalidateTags(['ExpertQuestions']));
    }, MIN_REFETCH_INTERVAL_MS);
    EVENT_NAMES.forEach((eventName) => socket.on(eventName, refetchQuestions));
    return () => {
      EVENT_NAMES.forEach((eventName) => socket.off(eventName, refetchQuestions));
      refetchQuestions.cancel();
    };
  }, [socket, store]);
}
