import round from 'lodash/round';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, Row, ThemedText } from '../../../components/ui';

const TICK_INTERVAL_MS = 100;

export function Stopwatch({ onStop }: { onStop: (elapsedSeconds: number) => void }) {
  const { t } = useTranslation();
  const [startTimeMs, setStartTimeMs] = useState<number | null>(null);
  const [elapsedSeconds, setElapsedSeconds] = useState(0);

  useEffect(() => {
    if (startTimeMs === null) return;
    // Reads the clock instead of counting ticks, which stop while the screen is locked.
    const timer = setInterval(
      () => setElapsedSeconds(round((Date.now() - startTimeMs) / 1000, 1)),
      TICK_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [startTimeMs]);

  function startTimer(): void {
    setElapsedSeconds(0);
    setStartTimeMs(Date.now());
  }

  function stopTimer(): void {
    setStartTimeMs(null);
    onStop(elapsedSeconds);
  }

  return (
    <>
      <Row role="timer" justify="center" align="baseline">
        <ThemedText size="hero" bold>
          {elapsedSeconds.toFixed(1)}
        </ThemedText>
        <ThemedText bold color="water">
          {t('pumpFlow.seconds')}
        </ThemedText>
      </Row>
      {startTimeMs === null ? (
        <ActionButton tone="water" icon="play" label={t('pumpFlow.start')} onPress={startTimer} />
      ) : (
        <ActionButton tone="danger" icon="stop" label={t('pumpFlow.stop')} onPress={stopTimer} />
      )}
    </>
  );
}
