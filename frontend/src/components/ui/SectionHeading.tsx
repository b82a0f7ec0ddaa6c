import { StyleSheet } from 'react-native';
import { spacing, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { ThemedText } from './ThemedText';

interface SectionHeadingProps {
  title: string;
  icon: IconName;
  tone?: Tone;
  detail?: string;
}

export function SectionHeading({ title, icon, tone = 'primary', detail }: SectionHeadingProps) {
  return (
    <Row wrap gap="none" justify="space-between" style={styles.heading}>
      <Row style={styles.title}>
        <Icon name={icon} color={tone} />
        <ThemedText bold role="heading" aria-level={2}>
          {title}
        </ThemedText>
      </Row>
      {detail ? (
        <ThemedText size="label" color="secondary">
          {detail}
        </ThemedText>
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { columnGap: spacing.sm, paddingTop: spacing.xs },
  title: { flexShrink: 1 },
});
