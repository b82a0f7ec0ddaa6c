import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '../../theme';
import { IconAction } from './IconAction';
import { Row } from './Layout';
import { OverlayPortal } from './Overlay';
import { ThemedText } from './ThemedText';

const MAX_HEIGHT_RATIO = 0.8;

interface ActionSheetProps {
  title: string;
  /** Rendered in a portal, outside the screen: pass navigation callbacks in as props. */
  children: ReactNode;
  onClose: () => void;
}

/** A bottom sheet that is open while mounted. */
export function ActionSheet({ title, children, onClose }: ActionSheetProps) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const { bottom } = useSafeAreaInsets();

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  // The library's own handle and background carry English accessibility labels.
  return (
    <OverlayPortal>
      <BottomSheet
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        enablePanDownToClose
        maxDynamicContentSize={height * MAX_HEIGHT_RATIO}
        handleComponent={null}
        backgroundComponent={null}
        backdropComponent={SheetBackdrop}
        onClose={onClose}
        style={styles.sheet}
      >
        <BottomSheetScrollView>
          <View
            role="dialog"
            aria-modal
            aria-label={title}
            style={[styles.content, { paddingBottom: bottom + spacing.lg }]}
          >
            <Row justify="space-between">
              <ThemedText size="title" bold role="heading">
                {title}
              </ThemedText>
              <IconAction icon="close" label={t('common.close')} onPress={onClose} />
            </Row>
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </OverlayPortal>
  );
}

function SheetBackdrop(props: BottomSheetBackdropProps) {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t('common.close')}
      accessibilityHint={null}
    />
  );
}

const styles = StyleSheet.create({
  sheet: {
    borderTopLeftRadius: spacing.xl,
    borderTopRightRadius: spacing.xl,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
