import { useNavigation } from '@react-navigation/native';
import { formatPhone } from '@ritumitra/domain';
import compact from 'lodash/compact';
import { useTranslation } from 'react-i18next';
import { WriteStatusTag } from '../../../components/sync';
import { IconTile, ListRow, RowGroup, ScreenFrame, ScrollContent } from '../../../components/ui';
import { getAppVersion } from '../../../config/environment';
import { useAppSelector } from '../../../hooks';
import { selectOutboxEntries, selectUser } from '../../../store';
import { AccountSection } from '../components/AccountSection';
import { AlertToggleSection } from '../components/AlertToggleSection';
import { CareCallRow } from '../components/CareCallRow';
import { LanguageRow } from '../components/LanguageRow';

/** Settings: a stack screen for a farmer, and a tab for the other roles. */
export function SettingsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useAppSelector(selectUser);
  const unsentCount = useAppSelector(selectOutboxEntries).length;
  const isFarmer = user.role === 'farmer';

  return (
    <ScreenFrame title={t('tabs.settings')} hasBackButton={isFarmer}>
      <ScrollContent>
        <RowGroup>
          <ListRow
            leading={<IconTile icon="account" />}
            title={user.name ?? t('outbox.entities.users')}
            subtitle={compact([formatPhone(user.phone), user.district]).join(' · ')}
            onPress={() => navigation.navigate('ProfileForm')}
          >
            <WriteStatusTag recordId={user.id} />
          </ListRow>
          <LanguageRow />
          {isFarmer && (
            <ListRow
              leading={<IconTile icon="map-marker" />}
              title={t('farms.listTitle')}
              onPress={() => navigation.navigate('FarmList')}
            />
          )}
        </RowGroup>
        <CareCallRow />
        {isFarmer && <AlertToggleSection />}
        <RowGroup>
          <ListRow
            leading={<IconTile icon="cloud-upload" tone="water" />}
            title={t('outbox.title')}
            subtitle={
              unsentCount > 0
                ? t('sync.pendingCount', { count: unsentCount })
                : t('outbox.emptyTitle')
            }
            onPress={() => navigation.navigate('PendingWrites')}
          />
          <ListRow
            leading={<IconTile icon="information" tone="water" />}
            title={t('settings.about')}
            subtitle={t('settings.version', { version: getAppVersion() })}
            onPress={() => navigation.navigate('Credits')}
          />
        </RowGroup>
        <AccountSection />
      </ScrollContent>
    </ScreenFrame>
  );
}
