import type { Language } from '@ritumitra/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, IconTile, ListRow } from '../../../components/ui';
import { useAppDispatch } from '../../../hooks';
import { LANGUAGE_ENDONYMS, useLanguage } from '../../../i18n';
import { changeLanguage, LanguageGrid } from '../../session';

export function LanguageRow() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const language = useLanguage();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectLanguage(selectedLanguage: Language): void {
    setIsSheetOpen(false);
    void dispatch(changeLanguage(selectedLanguage));
  }

  return (
    <>
      <ListRow
        leading={<IconTile icon="translate" />}
        title={t('terms.language')}
        subtitle={LANGUAGE_ENDONYMS[language]}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ActionSheet title={t('session.chooseLanguage')} onClose={() => setIsSheetOpen(false)}>
          <LanguageGrid onSelect={selectLanguage} />
        </ActionSheet>
      )}
    </>
  );
}
