import { LANGUAGES, type Language } from '@ritumitra/domain';
import { getLocales } from 'expo-localization';
import { useEffect, useState } from 'react';
import { i18n } from '../i18n';
import type { DeviceServices } from '../services/deviceServices';
import { type AppRuntime, createRuntime } from '../store/runtime';

/** Returns the runtime of the stored session, and a new one after each sign-in or sign-out. */
export function useCurrentRuntime(services: DeviceServices): AppRuntime | null {
  const [runtime, setRuntime] = useState<AppRuntime | null>(null);

  useEffect(() => {
    async function startRuntime(): Promise<void> {
      const nextRuntime = await createRuntime(services, () => void startRuntime());
      await i18n.changeLanguage(
        nextRuntime.store.getState().preferences.language ?? getPhoneLanguage(),
      );
      setRuntime(nextRuntime);
    }
    void startRuntime();
  }, [services]);

  useEffect(() => () => void runtime?.stop(), [runtime]);

  return runtime;
}

function getPhoneLanguage(): Language {
  const { languageCode } = getLocales()[0];
  return LANGUAGES.find((language) => language === languageCode) ?? 'en';
}
