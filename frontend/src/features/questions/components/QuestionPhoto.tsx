import { Image, type ImageContentFit } from 'expo-image';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Column, Icon, ThemedText } from '../../../components/ui';
import { useAppSelector, useRuntime } from '../../../hooks';
import { tones } from '../../../theme';

interface QuestionPhotoProps {
  /** A path of the API, or the URI of a file on the phone. */
  uri: string;
  contentFit: ImageContentFit;
}

/** Fills its parent. A failed download is tried again after the next successful sync round. */
export function QuestionPhoto({ uri, contentFit }: QuestionPhotoProps) {
  const { t } = useTranslation();
  const { services, session } = useRuntime();
  const syncedAt = useAppSelector((state) => state.records.checkpoint.syncedAt);
  const [syncedAtOfFailure, setSyncedAtOfFailure] = useState<string | null>();
  const [isLoaded, setIsLoaded] = useState(false);
  const source = useMemo(
    () =>
      uri.startsWith('/')
        ? { uri: services.apiUrl + uri, headers: { Authorization: `Bearer ${session?.token}` } }
        : { uri },
    [uri, services, session],
  );

  return (
    <Column fill align="center" justify="center" style={!isLoaded && styles.placeholder}>
      {syncedAtOfFailure === syncedAt ? (
        <>
          <Icon name="image-off-outline" size={24} />
          <ThemedText size="caption" color="secondary" align="center">
            {t('common.loadFailed')}
          </ThemedText>
        </>
      ) : (
        <>
          {!isLoaded && <ActivityIndicator aria-hidden color={tones.primary.foreground} />}
          <Image
            source={source}
            accessibilityLabel=""
            contentFit={contentFit}
            allowDownscaling={contentFit === 'cover'}
            onLoad={() => setIsLoaded(true)}
            onError={() => setSyncedAtOfFailure(syncedAt)}
            style={StyleSheet.absoluteFill}
          />
        </>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ placeholder: { backgroundColor: tones.neutral.fill } });
