import { type Language, LANGUAGES } from '@ritumitra/domain';
import chunk from 'lodash/chunk';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, OptionCard, Row, ThemedText } from '../../../components/ui';
import { LANGUAGE_ENDONYMS, useLanguage } from '../../../i18n';
import { spacing } from '../../../theme';

/** The six languages, each in its own script, with the current one selected. */
export function LanguageGrid({ onSelect }: { onSelect: (language: Language) => void }) {
  const { t } = useTranslation();
  const currentLanguage = useLanguage();
  return (
    <Column gap="md" role="radiogroup" aria-label={t('session.chooseLanguage')}>
      {chunk(LANGUAGES, 2).map((rowLanguages) => (
        <Row key={rowLanguages.join()} gap="md" align="stretch">
          {rowLanguages.map((language) => (
            <OptionCard
              key={language}
              label={LANGUAGE_ENDONYMS[language]}
              isSelected={language === currentLanguage}
              onPress={() => onSelect(language)}
              style={styles.card}
            >
              <ThemedText
                size="metric"
                bold
                color={language === currentLanguage ? 'primary' : 'text'}
                maxFontSizeMultiplier={1}
              >
                {LANGUAGE_ENDONYMS[language]}
              </ThemedText>
              <ThemedText size="label" color="secondary">
                {t(`languages.${language}`, { lng: language === 'en' ? currentLanguage : 'en' })}
              </ThemedText>
            </OptionCard>
          ))}
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ card: { flex: 1, paddingVertical: spacing.lg } });
