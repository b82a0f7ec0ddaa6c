import { formatNumber } from '@ritumitra/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row, ThemedText } from '../../../components/ui';
import { spacing, type Tone } from '../../../theme';

export function LitresFigure({ litres, tone }: { litres: number; tone: Tone }) {
  const { t } = useTranslation();
  return (
    <Row wrap gap="none" align="baseline" style={styles.figure}>
      <ThemedText size="hero" bold>
        {formatNumber(litres)}
      </ThemedText>
      <ThemedText size="title" bold color={tone}>
        {t('units.litre')}
      </ThemedText>
    </Row>
  );
}

// Digits do not need the line height that vowel signs do.
const styles = StyleSheet.create({
  figure: { columnGap: spacing.sm, marginVertical: -spacing.sm },
});
