import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, cornerRadius, spacing, tones } from '../../theme';
import { Icon, type IconName } from './Icon';
import { IconAction } from './IconAction';
import { Row } from './Layout';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

export interface ScreenHeaderProps {
  title: string;
  /** False on a tab and on the first screen of a stack. */
  hasBackButton?: boolean;
  /** Icon actions or a `HeaderChip`, at the end of the title's line. */
  headerActions?: ReactNode;
  /** A second line under the title. */
  headerContent?: ReactNode;
}

export function ScreenHeader({
  title,
  hasBackButton = true,
  headerActions,
  headerContent,
}: ScreenHeaderProps) {
  const { top } = useSafeAreaInsets();
  return (
    <View role="banner" style={[styles.header, { paddingTop: top + spacing.xs }]}>
      <Row gap="none" style={styles.titleLine}>
        {hasBackButton && <BackButton />}
        <ThemedText
          size="title"
          bold
          color="inverse"
          role="heading"
          maxFontSizeMultiplier={1.3}
          style={[styles.title, hasBackButton && styles.titleAfterButton]}
        >
          {title}
        </ThemedText>
        {headerActions}
      </Row>
      {headerContent && <Row style={styles.content}>{headerContent}</Row>}
    </View>
  );
}

function BackButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconAction
      icon="arrow-left"
      color="inverse"
      label={t('common.back')}
      onPress={() => navigation.goBack()}
    />
  );
}

interface HeaderChipProps {
  /** What the chip chooses, for screen readers. */
  label: string;
  value: string;
  icon: IconName;
  onPress: () => void;
}

/** Shows the farm, plot or year that a screen is about, and opens its chooser. */
export function HeaderChip({ label, value, icon, onPress }: HeaderChipProps) {
  return (
    <Touchable aria-label={`${label}: ${value}`} onPress={onPress} style={styles.chipTarget}>
      <Row gap="xs" style={styles.chip}>
        <Icon name={icon} color="inverse" size={18} />
        <ThemedText size="label" bold color="inverse" numberOfLines={2} maxFontSizeMultiplier={1.3}>
          {value}
        </ThemedText>
        <Icon name="chevron-down" color="inverse" />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingHorizontal: spacing.xs,
    paddingBottom: spacing.xs,
    backgroundColor: tones.primary.foreground,
  },
  titleLine: { minHeight: 48 },
  title: { flexGrow: 1, paddingLeft: spacing.md, paddingRight: spacing.sm },
  titleAfterButton: { paddingLeft: spacing.xs },
  content: { marginTop: -spacing.sm, paddingLeft: spacing.md },
  // Shrinks long before the title does.
  chipTarget: { flexShrink: 10_000, justifyContent: 'center', marginRight: spacing.md },
  chip: {
    minHeight: 36,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    borderRadius: cornerRadius.pill,
    backgroundColor: colors.primaryPressed,
  },
});
