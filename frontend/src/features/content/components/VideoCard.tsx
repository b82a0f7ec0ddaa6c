import { useNavigation } from '@react-navigation/native';
import type { PublishedContent } from '@ritumitra/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, Panel, ThemedText } from '../../../components/ui';
import { usePlotLabels } from '../../../hooks';
import { spacing } from '../../../theme';
import { FallbackLanguageTag } from './FallbackLanguageTag';
import { VideoThumbnail } from './VideoThumbnail';

export function VideoCard({ video }: { video: PublishedContent }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const cropLabel = usePlotLabels().getCropListLabel(video.cropIds);
  const languageName = t(`languages.${video.lang}`);

  return (
    <Panel hasPadding={false} onPress={() => navigation.navigate('VideoPlayer', { video })}>
      <VideoThumbnail video={video} />
      <Column gap="xs" style={styles.caption}>
        <ThemedText bold>{video.title}</ThemedText>
        <ThemedText size="label" color="secondary">{`${cropLabel} · ${languageName}`}</ThemedText>
        {video.isFallback && <FallbackLanguageTag />}
      </Column>
    </Panel>
  );
}

const styles = StyleSheet.create({
  caption: { padding: spacing.md },
});
