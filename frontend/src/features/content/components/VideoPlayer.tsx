import { useIsFocused } from '@react-navigation/native';
import { useEvent } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { StatusBanner, Touchable } from '../../../components/ui';
import { colors, cornerRadius } from '../../../theme';
import type { DisplayedContent } from '../types';
import { VIDEO_ASPECT_RATIO, VideoThumbnail } from './VideoThumbnail';

interface VideoPlayerProps {
  video: DisplayedContent;
  onRetry: () => void;
}

/** Shows the thumbnail until it is pressed, then the system's player. It never starts by itself. */
export function VideoPlayer({ video, onRetry }: VideoPlayerProps) {
  const { t } = useTranslation();
  const player = useVideoPlayer(video.url);
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  const [hasStarted, setHasStarted] = useState(false);
  const isFocused = useIsFocused();

  // The stack keeps this screen mounted under the next one.
  useEffect(() => {
    if (!isFocused) player.pause();
  }, [isFocused, player]);

  function startPlayback(): void {
    setHasStarted(true);
    player.play();
  }

  if (status === 'error') {
    return (
      <StatusBanner
        icon="video-off-outline"
        message={t('content.video.loadFailed')}
        action={{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
      />
    );
  }

  return (
    <View style={styles.frame}>
      <VideoView
        player={player}
        nativeControls={hasStarted}
        contentFit="contain"
        style={styles.video}
      />
      {hasStarted && status === 'loading' && (
        <ActivityIndicator
          aria-label={t('common.loading')}
          size="large"
          color={colors.textInverse}
          style={styles.spinner}
        />
      )}
      {!hasStarted && (
        <Touchable
          aria-label={t('content.video.play')}
          onPress={startPlayback}
          style={StyleSheet.absoluteFill}
        >
          <VideoThumbnail video={video} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: VIDEO_ASPECT_RATIO,
    overflow: 'hidden',
    borderRadius: cornerRadius.card,
    backgroundColor: colors.text,
  },
  video: { width: '100%', height: '100%' },
  spinner: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
