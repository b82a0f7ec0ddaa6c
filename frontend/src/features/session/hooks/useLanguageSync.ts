import { useEffect } from 'react';
import { useRuntime } from '../../../hooks';
import { changeLanguage } from '../store/sessionThunks';

/** Gives the account the language that was chosen on this phone before the sign-in. */
export function useLanguageSync(): void {
  const { store } = useRuntime();
  useEffect(() => {
    const { language } = store.getState().preferences;
    if (language) void store.dispatch(changeLanguage(language));
  }, [store]);
}
