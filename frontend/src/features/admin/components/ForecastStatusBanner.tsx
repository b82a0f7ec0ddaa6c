import { useTranslation } from 'react-i18next';
import { StatusBanner } from '../../../components/ui';
import { useAutoRefetch, useNow } from '../../../hooks';
import { useDateFormats } from '../../../i18n';
import { stationAdminApi } from '../store/stationAdminApi';

/** Reports a missing or old forecast. Renders nothing while every area's forecast is current. */
export function ForecastStatusBanner() {
  const { t } = useTranslation();
  const { formatAge } = useDateFormats();
  const now = useNow();
  const query = stationAdminApi.useGetForecastStatusQuery();
  useAutoRefetch(query);
  if (!query.data) return null;

  const { state, newestFetchedAt, outdatedCellCount } = query.data;
  if (state === 'missing' || newestFetchedAt === null) {
    return (
      <StatusBanner
        tone="danger"
        icon="weather-cloudy-alert"
        message={t('admin.forecast.missing')}
      />
    );
  }
  if (state === 'outdated') {
    const age = formatAge(newestFetchedAt, now);
    return (
      <StatusBanner icon="weather-cloudy-clock" message={t('admin.forecast.outdated', { age })} />
    );
  }
  if (outdatedCellCount > 0) {
    return (
      <StatusBanner icon="weather-cloudy-clock" message={t('admin.forecast.partlyOutdated')} />
    );
  }
  return null;
}
