import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconAction, Row, ThemedText } from '../../../components/ui';
import { colors, spacing } from '../../../theme';
import { useZoomGesture } from '../hooks/useZoomGesture';
import { QuestionPhoto } from './QuestionPhoto';

interface PhotoViewerProps {
  title: string;
  uri: string;
  onClose: () => void;
}

/** Shows a photo on the whole screen while mounted. */
export function PhotoViewer({ title, uri, onClose }: PhotoViewerProps) {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const { gesture, style, zoomIn, zoomOut } = useZoomGesture();

  // On Android a modal is its own window, which needs its own gesture root.
  return (
    <Modal
      aria-label={title}
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={[styles.window, { paddingTop: top, paddingBottom: bottom }]}>
        <Row gap="xs" style={styles.toolbar}>
          <IconAction icon="close" color="inverse" label={t('common.close')} onPress={onClose} />
          <ThemedText size="title" bold color="inverse" role="heading" style={styles.fill}>
            {title}
          </ThemedText>
          <IconAction
            icon="magnify-minus-outline"
            color="inverse"
            label={t('questions.photos.zoomOut')}
            onPress={zoomOut}
          />
          <IconAction
            icon="magnify-plus-outline"
            color="inverse"
            label={t('questions.photos.zoomIn')}
            onPress={zoomIn}
          />
        </Row>
        <GestureDetector gesture={gesture}>
          <View collapsable={false} style={styles.viewport}>
            <Animated.View style={[styles.photo, style]}>
              <QuestionPhoto uri={uri} contentFit="contain" />
            </Animated.View>
          </View>
        </GestureDetector>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, backgroundColor: colors.text },
  toolbar: { padding: spacing.xs },
  fill: { flex: 1 },
  viewport: { flex: 1, overflow: 'hidden' },
  photo: { flex: 1, pointerEvents: 'none' },
});
