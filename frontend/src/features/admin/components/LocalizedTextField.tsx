import type { Language } from '@ritumitra/domain';
import { useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { type BoundFieldProps, LabeledField, TextBox } from '../../../components/forms';
import { Row, Touchable } from '../../../components/ui';
import { LANGUAGE_ENDONYMS, useLanguage } from '../../../i18n';
import { cornerRadius, tones } from '../../../theme';
import { TRANSLATION_STATE_STYLES } from '../contentStyles';
import type { LocalizedInput } from '../forms/localizedInput';
import { EDITING_LANGUAGES, LanguageMark } from './LanguageMark';

/** Edits a text in six languages, one at a time, and marks those that are still blank. */
export function LocalizedTextField<Values extends FieldValues, Output>({
  control,
  name,
  multiline,
  ...labelProps
}: BoundFieldProps<Values, Output, LocalizedInput> & { multiline?: boolean }) {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const texts: LocalizedInput = value;
  const interfaceLanguage = useLanguage();
  const [shownLanguage, setShownLanguage] = useState<Language>(
    texts[interfaceLanguage] ? interfaceLanguage : 'en',
  );

  return (
    <LabeledField {...labelProps} errorMessage={fieldState.error?.message}>
      <Row wrap gap="none" role="tablist">
        {EDITING_LANGUAGES.map((language) => {
          const isBlank = texts[language].trim() === '';
          const languageName = LANGUAGE_ENDONYMS[language];
          return (
            <Touchable
              key={language}
              role="tab"
              aria-label={isBlank ? `${languageName}: ${t('admin.states.missing')}` : languageName}
              aria-selected={language === shownLanguage}
              onPress={() => setShownLanguage(language)}
              style={[styles.tab, language === shownLanguage && styles.selectedTab]}
            >
              <LanguageMark
                language={language}
                {...TRANSLATION_STATE_STYLES[isBlank ? 'missing' : 'published']}
              />
            </Touchable>
          );
        })}
      </Row>
      <TextBox
        ref={ref}
        label={`${labelProps.label}: ${t(`languages.${shownLanguage}`)}`}
        placeholder={texts.en}
        multiline={multiline}
        error={fieldState.invalid}
        value={texts[shownLanguage]}
        onChangeText={(text) => onChange({ ...texts, [shownLanguage]: text })}
      />
    </LabeledField>
  );
}

const styles = StyleSheet.create({
  tab: {
    flexGrow: 1,
    justifyContent: 'center',
    borderRadius: cornerRadius.control,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  selectedTab: { borderColor: tones.primary.foreground, backgroundColor: tones.primary.fill },
});
