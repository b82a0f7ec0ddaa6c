import NetInfo from '@react-native-community/netinfo';
import { MINUTE_MS } from '@ritumitra/domain';
import { useCallback, useEffect } from 'react';
import { AppState } from 'react-native';
import { socketStatusChanged } from '../store/connectionSlice';
import { useAppSelector, useRuntime } from './useRuntime';

const POLL_INTERVAL_WITH_SOCKET_MS = 5 * MINUTE_MS;
const POLL_INTERVAL_WITHOUT_SOCKET_MS = 30_000;

const RECORD_EVENTS = [
  'sync:available',
  'question:update',
  'message:new',
  'notification:new',
] as const;

/** Keeps the socket open, and syncs whenever the server may have changes or become reachable. */
export function useSyncTriggers(): void {
  const { services, socket, store, requestSync } = useRuntime();
  const isSocketConnected = useAppSelector((state) => state.connection.isSocketConnected);

  useEffect(() => {
    const startSync = () => void requestSync();
    function handleStatusChange(): void {
      store.dispatch(socketStatusChanged(socket.connected));
      startSync();
    }
    socket.on('connect', handleStatusChange).on('disconnect', handleStatusChange);
    RECORD_EVENTS.forEach((eventName) => socket.on(eventName, startSync));
    return () => {
      socket.off('connect', handleStatusChange).off('disconnect', handleStatusChange);
      RECORD_EVENTS.forEach((eventName) => socket.off(eventName, startSync));
    };
  }, [socket, store, requestSync]);

  useEffect(() => {
    // NetInfo only prompts a retry: it can report offline while the API is reachable.
    NetInfo.configure({
      reachabilityUrl: `${services.apiUrl}/health`,
      reachabilityTest: (response) => Promise.resolve(response.ok),
    });
  }, [services]);

  const reconnect = useCallback(() => {
    // A socket that the server closed or refused does not reconnect by itself.
    if (!socket.active) socket.connect();
    void requestSync();
  }, [socket, requestSync]);

  useEffect(() => {
    reconnect();
    const unsubscribeNetInfo = NetInfo.addEventListener(reconnect);
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') reconnect();
    });
    return () => {
      unsubscribeNetInfo();
      appStateSubscription.remove();
    };
  }, [reconnect]);

  useEffect(() => {
    const timer = setInterval(
      reconnect,
      isSocketConnected ? POLL_INTERVAL_WITH_SOCKET_MS : POLL_INTERVAL_WITHOUT_SOCKET_MS,
    );
    return () => clearInterval(timer);
  }, [reconnect, isSocketConnected]);
}
