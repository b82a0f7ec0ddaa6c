import { useFocusEffect } from '@react-navigation/native';
import * as Speech from 'expo-speech';
import { useCallback, useEffect, useState } from 'react';
import { useLanguage } from '../../../i18n';

const SPEECH_RATE = 0.9;

/** Reads text aloud in the current language, until the screen loses focus. */
export function useSpeech(onError: () => void) {
  const language = useLanguage();
  const [voices, setVoices] = useState<Speech.Voice[]>([]);
  const [isSpeaking, setIsSpeaking] = useState(false);

  useEffect(() => {
    Speech.getAvailableVoicesAsync().then(setVoices).catch(console.warn);
  }, []);

  const stopSpeaking = useCallback(() => {
    setIsSpeaking(false);
    void Speech.stop();
  }, []);
  useFocusEffect(useCallback(() => stopSpeaking, [stopSpeaking]));

  function speakText(text: string): void {
    setIsSpeaking(true);
    // A voice may read the groups of 2,06,397 as three numbers.
    Speech.speak(text.replace(/(\d),(?=\d)/g, '$1'), {
      language,
      rate: SPEECH_RATE,
      // An iPhone's silent switch mutes the app's own audio session.
      useApplicationAudioSession: false,
      onDone: () => setIsSpeaking(false),
      onError: () => {
        setIsSpeaking(false);
        onError();
      },
    });
  }

  const hasVoice = voices.some((voice) => voice.language.split(/[-_]/)[0] === language);
  return { hasVoice, isSpeaking, speakText, stopSpeaking };
}
