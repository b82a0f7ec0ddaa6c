import { StyleSheet } from 'react-native';
import { cornerRadius, spacing, type Tone, tones } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { ThemedText } from './ThemedText';

interface StatusTagProps {
  label: string;
  /** Required, so that colour never carries the meaning alone. */
  icon: IconName;
  tone?: Tone;
}

export function StatusTag({ label, icon, tone = 'neutral' }: StatusTagProps) {
  return (
    <Row gap="xs" style={[styles.tag, { backgroundColor: tones[tone].fill }]}>
      <Icon name={icon} color={tone} size={16} />
      <ThemedText size="label" bold color={tone}>
        {label}
      </ThemedText>
    </Row>
  );
}

const styles = StyleSheet.create({
  tag: {
    alignSelf: 'flex-start',
    flexShrink: 1,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: cornerRadius.control,
  },
});
