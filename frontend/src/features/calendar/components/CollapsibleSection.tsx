import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, type IconName, Row, ThemedText, Touchable } from '../../../components/ui';
import { cornerRadius, spacing, tones } from '../../../theme';

interface CollapsibleSectionProps {
  title: string;
  icon: IconName;
  taskCount: number;
  children: ReactNode;
}

/** Tasks that are mounted only on request. Renders nothing when `taskCount` is 0. */
export function CollapsibleSection({ title, icon, taskCount, children }: CollapsibleSectionProps) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  if (taskCount === 0) return null;

  return (
    <>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        <Icon name={icon} />
        <Row fill wrap gap="xs" justify="space-between">
          <ThemedText bold>{title}</ThemedText>
          <ThemedText size="label" color="secondary">
            {t('calendar.taskCount', { count: taskCount })}
          </ThemedText>
        </Row>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={24} />
      </Touchable>
      {isExpanded && children}
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: cornerRadius.card,
    backgroundColor: tones.neutral.fill,
  },
});
