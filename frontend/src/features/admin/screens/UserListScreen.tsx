import { useNavigation } from '@react-navigation/native';
import { formatPhone, type Role } from '@ritumitra/domain';
import compact from 'lodash/compact';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActionButton,
  EmptyView,
  IconTile,
  ListRow,
  PagedList,
  RowGroup,
  ScreenFrame,
  SegmentedTabs,
} from '../../../components/ui';
import { CareNumberRow } from '../components/CareNumberRow';
import { QueryStatusLine } from '../components/QueryContent';
import { NoMatchView, SearchBox } from '../components/SearchBox';
import { ROLE_ICONS, useRoleOptions } from '../hooks/useRoleOptions';
import { REFETCH_ON_MOUNT } from '../store/adminApi';
import { peopleAdminApi } from '../store/peopleAdminApi';

export function UserListScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const roleOptions = useRoleOptions();
  const [role, setRole] = useState<Role>('expert');
  const [search, setSearch] = useState('');
  const query = peopleAdminApi.useListUsersInfiniteQuery({ role, search }, REFETCH_ON_MOUNT);

  return (
    <ScreenFrame
      title={t('admin.tabs.people')}
      hasBackButton={false}
      footer={
        <ActionButton
          icon="account-plus-outline"
          label={t('admin.people.appoint')}
          onPress={() => navigation.navigate('AppointmentForm')}
        />
      }
    >
      <PagedList
        query={query}
        getKey={(user) => user.id}
        renderItem={(user) => (
          <RowGroup>
            <ListRow
              title={user.name ?? t('admin.people.unnamed')}
              subtitle={compact([formatPhone(user.phone), user.district]).join(' · ')}
              leading={<IconTile icon={ROLE_ICONS[user.role]} />}
              onPress={() => navigation.navigate('AppointmentForm', { user })}
            />
          </RowGroup>
        )}
        header={
          <>
            <CareNumberRow />
            <SegmentedTabs
              label={t('admin.people.role')}
              options={roleOptions}
              value={role}
              onChange={setRole}
            />
            <SearchBox label={t('admin.people.search')} onSearch={setSearch} />
            <QueryStatusLine query={query} />
          </>
        }
        emptyView={
          search ? (
            <NoMatchView />
          ) : (
            <EmptyView
              picture={ROLE_ICONS[role]}
              title={t('admin.people.empty')}
              message={t('admin.people.emptyHint')}
            />
          )
        }
      />
    </ScreenFrame>
  );
}
