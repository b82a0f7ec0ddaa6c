import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ForegroundColor, spacing } from '../../theme';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  titleColor?: ForegroundColor;
  subtitle?: string;
  leading?: ReactNode;
  /** Replaces the chevron. It stands outside the pressable area, so it may be a control. */
  trailing?: ReactNode;
  /** Shown under the subtitle. */
  children?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  leading,
  trailing,
  children,
  onPress,
}: ListRowProps) {
  const content = (
    <>
      {leading}
      <Column fill align="flex-start">
        <ThemedText bold color={titleColor} style={styles.text}>
          {title}
        </ThemedText>
        {subtitle ? (
          <ThemedText size="label" color="secondary" style={styles.text}>
            {subtitle}
          </ThemedText>
        ) : null}
        {children}
      </Column>
      {onPress && !trailing && <Icon name="chevron-right" size={24} />}
    </>
  );
  return (
    <Row>
      {onPress ? (
        <Touchable onPress={onPress} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 60,
    paddingVertical: spacing.sm,
  },
  text: { alignSelf: 'stretch' },
});
