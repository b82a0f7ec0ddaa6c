import type { ExpertQuestion } from '@ritumitra/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, type IconName, Row, ThemedText } from '../../../components/ui';
import { colors, cornerRadius, spacing } from '../../../theme';

/** Who asked, from where and in which language. `children` are further `QuestionFact`s. */
export function QuestionFacts({
  question,
  children,
}: {
  question: ExpertQuestion;
  children: ReactNode;
}) {
  const { t } = useTranslation();
  return (
    <Row wrap gap="xs" style={styles.facts}>
      <QuestionFact icon="account" text={question.farmerName} />
      <QuestionFact icon="map-marker" text={question.district} />
      <QuestionFact icon="translate" text={t(`languages.${question.language}`)} />
      {children}
    </Row>
  );
}

export function QuestionFact({ icon, text }: { icon: IconName; text: string | null }) {
  if (text === null) return null;
  return (
    <Row gap="xs" style={styles.fact}>
      <Icon name={icon} color="primary" size={16} />
      <ThemedText size="label">{text}</ThemedText>
    </Row>
  );
}

const styles = StyleSheet.create({
  facts: { padding: spacing.sm, borderRadius: cornerRadius.control, backgroundColor: colors.page },
  fact: { maxWidth: '100%', paddingRight: spacing.sm },
});
