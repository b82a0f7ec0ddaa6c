import { LANGUAGES, type Language } from '@ritumitra/domain';
import { getLocales } from 'expo-localization';
import { useEffect, useReducer, useState } from 'react';
import { i18n } from '../i18n';
import type { DeviceServices } from '../services/deviceServices';
import { type AppRuntime, createRuntime } from '../store/runtime';

/**
 * Returns the runtime of the stored session, and a new one after each sign-in or sign-out. `error`
 * is set instead when the phone's storage cannot be read.
 */
export function useCurrentRuntime(services: DeviceServices) {
  const [{ runtime, error }, setResult] = useState<{ runtime?: AppRuntime; error?: unknown }>({});
  const [startCount, restartRuntime] = useReducer((count: number) => count + 1, 1);

  useEffect(() => {
    startRuntime(services, restartRuntime).then(
      (nextRuntime) => setResult({ runtime: nextRuntime }),
      (startError: unknown) => setResult({ error: startError }),
    );
  }, [services, startCount]);

  useEffect(() => () => void runtime?.stop(), [runtime]);

  return { runtime, error, restartRuntime };
}

async function startRuntime(
  services: DeviceServices,
  onSessionSwitch: () => void,
): Promise<AppRuntime> {
  let storedLanguage: Language | null = null;
  try {
    const runtime = await createRuntime(services, onSessionSwitch);
    storedLanguage = runtime.store.getState().preferences.language;
    return runtime;
  } finally {
    // A failed start also needs a language, for its message.
    await i18n.changeLanguage(storedLanguage ?? getPhoneLanguage());
  }
}

function getPhoneLanguage(): Language {
  const { languageCode } = getLocales()[0];
  return LANGUAGES.find((language) => language === languageCode) ?? 'en';
}
