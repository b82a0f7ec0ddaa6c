import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/ui';
import { colors, cornerRadius, spacing, tones, touchTarget } from '../../../theme';
import type { DisplayedContent } from '../types';
import { ContentPicture } from './ContentPicture';

export const VIDEO_ASPECT_RATIO = 16 / 9;

/** The crop's drawing shows until the thumbnail has loaded, and when there is none. */
export function VideoThumbnail({ video }: { video: DisplayedContent }) {
  const [loadedUrl, setLoadedUrl] = useState<string>();
  const { thumbnailUrl, cropIds } = video;
  const isLoaded = loadedUrl === thumbnailUrl;

  return (
    <View aria-hidden style={styles.thumbnail}>
      {!isLoaded && <ContentPicture cropIds={cropIds} size={104} />}
      {thumbnailUrl ? (
        <Image
          source={thumbnailUrl}
          contentFit="cover"
          onLoad={() => setLoadedUrl(thumbnailUrl)}
          style={[StyleSheet.absoluteFill, { opacity: isLoaded ? 1 : 0 }]}
        />
      ) : null}
      <View style={styles.playBadge}>
        <Icon name="play" color="inverse" size={32} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    aspectRatio: VIDEO_ASPECT_RATIO,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primarySoft,
  },
  playBadge: {
    position: 'absolute',
    right: spacing.md,
    bottom: spacing.md,
    width: touchTarget + spacing.sm,
    height: touchTarget + spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: cornerRadius.pill,
    borderWidth: 3,
    borderColor: colors.surface,
    backgroundColor: tones.primary.foreground,
  },
});
