import type { SignInResult } from '@ritumitra/domain';
import once from 'lodash/once';
import type { DeviceServices } from '../services/deviceServices';
import { createHttpClient } from '../services/httpClient';
import { createRealtimeSocket, type RealtimeSocket } from '../services/realtimeSocket';
import { type AppStore, createAppStore } from './createAppStore';
import { loadSession, saveSession } from './persistence/deviceStorage';
import { UserStorage } from './persistence/userStorage';
import { preferencesChanged } from './preferencesSlice';
import { runSyncRound } from './sync/runSyncRound';
import { SyncScheduler } from './sync/syncScheduler';
import type { ThunkContext } from './thunk';

/**
 * The store and connections of one session, or of the signed-out app. A change of session replaces
 * the whole runtime, so no record, write or late reply of one user can reach the next.
 */
export interface AppRuntime extends ThunkContext {
  session: SignInResult | null;
  store: AppStore;
  socket: RealtimeSocket;
  stop: () => Promise<void>;
}

/** Opens the stored session. `onSessionSwitch` must create the next runtime. */
export async function createRuntime(
  services: DeviceServices,
  onSessionSwitch: () => void,
): Promise<AppRuntime> {
  const { apiUrl, storage, secureStorage } = services;
  const session = await loadSession(secureStorage);
  const abortController = new AbortController();
  const socket = createRealtimeSocket(apiUrl, session?.token);
  const scheduler = new SyncScheduler(() => store.dispatch(runSyncRound()));

  const context: ThunkContext = {
    services,
    http: createHttpClient({
      apiUrl,
      token: session?.token,
      signal: abortController.signal,
      onUnauthenticated: once(expireSession),
    }),
    userStorage: new UserStorage(storage, session?.user.id ?? 'signed-out'),
    requestSync: () => scheduler.requestRound(),
    switchSession,
  };
  const store: AppStore = await createAppStore(context, session?.user);

  async function stop(): Promise<void> {
    abortController.abort();
    socket.disconnect();
    await scheduler.stop();
  }

  async function switchSession(
    nextSession: SignInResult | null,
    cleanUp?: () => Promise<void>,
  ): Promise<void> {
    await saveSession(secureStorage, nextSession);
    await stop();
    await cleanUp?.();
    if (!nextSession) services.pushChannel.unregister().catch(console.warn);
    onSessionSwitch();
  }

  /** Leaves the user's records and outbox on the phone for their next sign-in. */
  function expireSession(): void {
    store.dispatch(preferencesChanged({ expiredSessionPhone: session?.user.phone ?? null }));
    void switchSession(null);
  }

  return { ...context, session, store, socket, stop };
}
