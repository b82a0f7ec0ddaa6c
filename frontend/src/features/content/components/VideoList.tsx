import { type Language, LANGUAGES } from '@ritumitra/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterMenu, EmptyView, Row } from '../../../components/ui';
import { LANGUAGE_ENDONYMS, useLanguage } from '../../../i18n';
import { useCropFilter } from '../hooks/useCropFilter';
import { ContentFeed } from './ContentFeed';
import { VideoCard } from './VideoCard';

const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_ENDONYMS[value] }));

/** Videos by crop and language. It scrolls, and fills the space that it is given. */
export function VideoList() {
  const { t } = useTranslation();
  const appLanguage = useLanguage();
  const [selectedLanguage, setSelectedLanguage] = useState<Language>();
  const { cropIds, menuProps, selectAllCrops } = useCropFilter();
  const lang = selectedLanguage ?? appLanguage;

  return (
    <ContentFeed
      filter={{ kind: 'video', lang, cropIds }}
      renderItem={(video) => <VideoCard video={video} />}
      header={
        <Row wrap>
          <FilterMenu icon="sprout" label={t('terms.crop')} {...menuProps} />
          <FilterMenu
            icon="translate"
            label={t('terms.language')}
            options={LANGUAGE_OPTIONS}
            value={lang}
            onChange={setSelectedLanguage}
          />
        </Row>
      }
      emptyView={
        <EmptyView
          picture="play-circle-outline"
          title={t('content.video.emptyTitle')}
          message={t('content.video.emptyMessage')}
          action={
            cropIds.length > 0
              ? { label: t('content.video.showAllCrops'), onPress: selectAllCrops }
              : undefined
          }
        />
      }
    />
  );
}
