import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Modal } from 'react-native-paper';
import { colors, cornerRadius, spacing, type Tone } from '../../theme';
import { ActionButton } from './ActionButton';
import { OverlayPortal } from './Overlay';
import { ThemedText } from './ThemedText';

interface ActionDialogProps {
  title: string;
  message?: string;
  children?: ReactNode;
  confirmLabel: string;
  cancelLabel?: string;
  tone?: Tone;
  isLoading?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks for confirmation. It is open while mounted, and Android's back button cancels it. */
export function ActionDialog({
  title,
  message,
  children,
  confirmLabel,
  cancelLabel,
  tone,
  isLoading,
  onConfirm,
  onCancel,
}: ActionDialogProps) {
  const { t } = useTranslation();

  return (
    <OverlayPortal>
      <Modal
        visible
        onDismiss={onCancel}
        overlayAccessibilityLabel={t('common.close')}
        contentContainerStyle={styles.dialog}
      >
        <ScrollView
          role="dialog"
          aria-label={title}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <ThemedText size="title" bold role="heading">
            {title}
          </ThemedText>
          {message ? <ThemedText>{message}</ThemedText> : null}
          {children}
          <ActionButton
            label={confirmLabel}
            tone={tone}
            isLoading={isLoading}
            onPress={onConfirm}
          />
          <ActionButton
            label={cancelLabel ?? t('common.cancel')}
            variant="outlined"
            onPress={onCancel}
          />
        </ScrollView>
      </Modal>
    </OverlayPortal>
  );
}

const styles = StyleSheet.create({
  dialog: {
    maxHeight: '90%',
    marginHorizontal: spacing.lg,
    borderRadius: cornerRadius.card,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.md, padding: spacing.lg },
});
