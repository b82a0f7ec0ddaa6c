import { useTranslation } from 'react-i18next';
import {
  ErrorBanner,
  IconTile,
  ListRow,
  PagedList,
  RowGroup,
  ScreenFrame,
  SectionHeading,
  StatusBanner,
} from '../../../components/ui';
import { useDateFormats } from '../../../i18n';
import type { ScreenProps } from '../../../navigation/routes';
import { QueryStatusLine } from '../components/QueryContent';
import { RegisteredStationSummary } from '../components/RegisteredStationSummary';
import { REFETCH_ON_MOUNT } from '../store/adminApi';
import { stationAdminApi } from '../store/stationAdminApi';

const STATUS_POLLING_INTERVAL_MS = 30_000;

export function RegisteredStationScreen({ route }: ScreenProps<'RegisteredStation'>) {
  const { serial } = route.params;
  const { t } = useTranslation();
  const { formatFullDate, formatTime } = useDateFormats();
  const { data: station, error } = stationAdminApi.useGetRegisteredStationQuery(serial, {
    ...REFETCH_ON_MOUNT,
    pollingInterval: STATUS_POLLING_INTERVAL_MS,
  });
  const discardedValuesQuery = stationAdminApi.useListDiscardedValuesInfiniteQuery(
    serial,
    REFETCH_ON_MOUNT,
  );

  return (
    <ScreenFrame title={t('terms.station')}>
      <PagedList
        query={discardedValuesQuery}
        renderItem={({ ts, field, value }) => (
          <RowGroup>
            <ListRow
              title={
                field === 'ts'
                  ? t('admin.station.wrongClock')
                  : `${t(`sensors.${field}`)}: ${value}`
              }
              subtitle={`${formatFullDate(ts)}, ${formatTime(ts)}`}
              leading={<IconTile icon="alert-outline" tone="caution" />}
            />
          </RowGroup>
        )}
        header={
          <>
            {station ? (
              <RegisteredStationSummary station={station} />
            ) : (
              <ErrorBanner error={error} />
            )}
            <SectionHeading
              icon="filter-remove-outline"
              title={t('admin.station.discardedValues')}
            />
            <QueryStatusLine query={discardedValuesQuery} />
          </>
        }
        emptyView={
          <StatusBanner
            tone="primary"
            icon="check-circle"
            message={t('admin.station.noDiscardedValues')}
          />
        }
      />
    </ScreenFrame>
  );
}
