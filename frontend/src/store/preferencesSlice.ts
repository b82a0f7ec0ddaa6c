import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Language } from '@ritumitra/domain';

/** Choices that belong to the phone and outlive a session. */
export interface Preferences {
  /** Null until the language picker has been answered. */
  language: Language | null;
  selectedFarmId: string | null;
  /** The number whose session the server ended. Sign-in explains that and prefills it. */
  expiredSessionPhone: string | null;
  hasAnsweredNotificationPrompt: boolean;
}

export const DEFAULT_PREFERENCES: Preferences = {
  language: null,
  selectedFarmId: null,
  expiredSessionPhone: null,
  hasAnsweredNotificationPrompt: false,
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: DEFAULT_PREFERENCES,
  reducers: {
    preferencesChanged: (state, action: PayloadAction<Partial<Preferences>>) => ({
      ...state,
      ...action.payload,
    }),
  },
});

export const { preferencesChanged } = preferencesSlice.actions;
