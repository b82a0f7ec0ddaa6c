import { type FarmWeather, isForecastOutdated } from '@ritumitra/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SyncStatusLine } from '../../../components/sync';
import {
  EmptyView,
  ErrorView,
  Illustration,
  LoadingView,
  ScrollContent,
  StatusBanner,
  ThemedText,
} from '../../../components/ui';
import { useFarmWeather } from '../hooks/useFarmWeather';

interface WeatherContentProps {
  farmId: string;
  renderWeather: (weather: FarmWeather, now: Date) => ReactNode;
}

/** The body of a weather screen: the forecast with its age, or the reason that there is none. */
export function WeatherContent({ farmId, renderWeather }: WeatherContentProps) {
  const { t } = useTranslation();
  const result = useFarmWeather(farmId);

  return (
    <ScrollContent onRefresh={result.refresh}>
      {result.status === 'loading' && <LoadingView />}
      {result.status === 'failed' && <ErrorView error={result.error} onRetry={result.refresh} />}
      {result.status === 'unsynced' && <SyncStatusLine />}
      {(result.status === 'unsynced' || result.status === 'missing') && (
        <EmptyView
          tone="water"
          picture={<Illustration name="weather-partly-cloudy" size={80} />}
          title={t(`weather.${result.status}Title`)}
          message={t(`weather.${result.status}Message`)}
          action={{
            label: t('common.retry'),
            icon: 'refresh',
            onPress: () => void result.refresh(),
          }}
        />
      )}
      {result.status === 'ready' && (
        <>
          <SyncStatusLine updatedAt={result.weather.fetchedAt} />
          {isForecastOutdated(result.weather.fetchedAt, result.now) && (
            <StatusBanner icon="history" message={t('weather.outdated')} />
          )}
          {renderWeather(result.weather, result.now)}
          <ThemedText size="caption" color="secondary" align="center">
            {t('weather.attribution', { source: result.weather.attribution })}
          </ThemedText>
        </>
      )}
    </ScrollContent>
  );
}
