import type { StationCredentials } from '@ritumitra/domain';
import { useTranslation } from 'react-i18next';
import {
  ActionButton,
  ErrorBanner,
  Panel,
  SectionHeading,
  ThemedText,
} from '../../../components/ui';
import { useAction, useRuntime } from '../../../hooks';

export function StationKeyPanel({ serial, stationKey }: StationCredentials) {
  const { t } = useTranslation();
  const { shareSheet } = useRuntime().services;
  const sharing = useAction(() =>
    shareSheet.shareText(t('admin.station.keyMessage', { serial, stationKey })),
  );

  return (
    <Panel tone="caution">
      <SectionHeading tone="caution" icon="key-variant" title={t('admin.station.key')} />
      <Panel>
        <ThemedText selectable bold testID="station-key">
          {stationKey}
        </ThemedText>
      </Panel>
      <ThemedText color="caution">{t('admin.station.keyWarning')}</ThemedText>
      <ErrorBanner error={sharing.error} />
      <ActionButton
        icon="share-variant"
        label={t('admin.station.shareKey')}
        onPress={sharing.run}
      />
    </Panel>
  );
}
