import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';
import type { SignInResult } from '@ritumitra/domain';
import type { AxiosInstance } from 'axios';
import type { DeviceServices } from '../services/deviceServices';
import type { UserStorage } from './persistence/userStorage';
import type { RootState } from './rootReducer';

export interface ThunkContext {
  services: DeviceServices;
  http: AxiosInstance;
  userStorage: UserStorage;
  /** Pushes the outbox and pulls changes. Resolves when that has succeeded or failed. */
  requestSync: () => Promise<void>;
  /** Stores or deletes the session, stops this runtime and has the app start another. */
  switchSession: (session: SignInResult | null, cleanUp?: () => Promise<void>) => Promise<void>;
}

export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkContext, UnknownAction>;
