import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActionButton,
  EmptyView,
  Illustration,
  ListRow,
  PagedList,
  RowGroup,
  ScreenFrame,
} from '../../../components/ui';
import { StationStatusTag } from '../../station';
import { ForecastStatusBanner } from '../components/ForecastStatusBanner';
import { QueryStatusLine } from '../components/QueryContent';
import { NoMatchView, SearchBox } from '../components/SearchBox';
import { REFETCH_ON_MOUNT } from '../store/adminApi';
import { stationAdminApi } from '../store/stationAdminApi';

export function StationListScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [search, setSearch] = useState('');
  const query = stationAdminApi.useListRegisteredStationsInfiniteQuery(
    { search },
    REFETCH_ON_MOUNT,
  );

  return (
    <ScreenFrame
      title={t('admin.tabs.stations')}
      hasBackButton={false}
      footer={
        <ActionButton
          icon="plus"
          label={t('admin.station.register')}
          onPress={() => navigation.navigate('StationRegistration')}
        />
      }
    >
      <PagedList
        query={query}
        getKey={(station) => station.id}
        renderItem={({ serial, farmName, status }) => (
          <RowGroup>
            <ListRow
              title={serial}
              subtitle={farmName ?? t('admin.station.notLinked')}
              leading={<Illustration name="station" size={56} />}
              onPress={() => navigation.navigate('RegisteredStation', { serial })}
            >
              <StationStatusTag status={status} />
            </ListRow>
          </RowGroup>
        )}
        header={
          <>
            <ForecastStatusBanner />
            <SearchBox label={t('admin.station.search')} onSearch={setSearch} />
            <QueryStatusLine query={query} />
          </>
        }
        emptyView={
          search ? (
            <NoMatchView />
          ) : (
            <EmptyView
              picture={<Illustration name="station" size={72} />}
              title={t('admin.station.empty')}
              message={t('admin.station.emptyHint')}
            />
          )
        }
      />
    </ScreenFrame>
  );
}
