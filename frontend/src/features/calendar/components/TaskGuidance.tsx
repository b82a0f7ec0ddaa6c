import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  QueryPlaceholder,
  Row,
  RowGroup,
  SectionHeading,
  StatusBanner,
  ThemedText,
} from '../../../components/ui';
import { useAutoRefetch } from '../../../hooks';
import { useLanguage } from '../../../i18n';
import { cornerRadius, spacing, tones } from '../../../theme';
import { FallbackLanguageTag, splitParagraphs } from '../../content';
import { useGetCropGuidanceQuery } from '../store/guidanceApi';

/** Shows each paragraph of the guidance as a numbered step. */
export function TaskGuidance({ cropId, guidanceId }: { cropId: string; guidanceId: string }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const query = useGetCropGuidanceQuery(cropId);
  useAutoRefetch(query);
  if (!query.currentData) return <QueryPlaceholder query={query} />;

  const translations = query.currentData.filter((item) => item.translationGroupId === guidanceId);
  const guidance =
    translations.find(({ lang }) => lang === language) ??
    translations.find(({ lang }) => lang === 'en');
  if (!guidance?.body)
    return <StatusBanner tone="neutral" icon="information" message={t('task.noGuidance')} />;

  return (
    <>
      <SectionHeading title={t('task.guidance')} icon="format-list-numbered" />
      {guidance.lang !== language && <FallbackLanguageTag />}
      <RowGroup>
        {splitParagraphs(guidance.body).map((step, index) => (
          <Row key={index} gap="md" align="flex-start" style={styles.step}>
            <View style={styles.stepNumber}>
              <ThemedText size="label" bold color="inverse">
                {index + 1}
              </ThemedText>
            </View>
            <ThemedText>{step}</ThemedText>
          </Row>
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  step: { paddingVertical: spacing.md },
  stepNumber: {
    minWidth: 28,
    minHeight: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: cornerRadius.pill,
    backgroundColor: tones.primary.foreground,
  },
});
