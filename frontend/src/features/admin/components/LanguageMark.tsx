import { type Language, LANGUAGES } from '@ritumitra/domain';
import union from 'lodash/union';
import { Column, Icon, type IconStyle, ThemedText } from '../../../components/ui';
import { LANGUAGE_ENDONYMS } from '../../../i18n';

/** English comes first, because it is the fallback for every missing translation. */
export const EDITING_LANGUAGES = union<Language>(['en'], LANGUAGES);

/** A language's name under the icon of its state. Six fit in one row of a small phone. */
export function LanguageMark({ language, icon, tone }: IconStyle & { language: Language }) {
  return (
    <Column align="center">
      <Icon name={icon} color={tone} size={18} />
      <ThemedText size="caption" color={tone}>
        {LANGUAGE_ENDONYMS[language]}
      </ThemedText>
    </Column>
  );
}
