import { useTranslation } from 'react-i18next';
import { EmptyView, SectionHeading } from '../../../components/ui';
import { useAppSelector } from '../../../hooks';
import { useLanguage } from '../../../i18n';
import { selectOwnCropIds } from '../store/contentSelectors';
import { ArticleCard } from './ArticleCard';
import { ContentFeed } from './ContentFeed';

/** Articles on the user's crops, or on all crops for a user without a plot. It scrolls. */
export function NewsList() {
  const { t } = useTranslation();
  const lang = useLanguage();
  const cropIds = useAppSelector(selectOwnCropIds);

  return (
    <ContentFeed
      filter={{ kind: 'article', lang, cropIds }}
      renderItem={(article) => <ArticleCard article={article} />}
      header={
        <SectionHeading
          icon="sprout"
          title={cropIds.length > 0 ? t('content.news.forYourCrops') : t('terms.allCrops')}
        />
      }
      emptyView={
        <EmptyView
          picture="newspaper-variant-outline"
          title={t('content.news.emptyTitle')}
          message={t('content.news.emptyMessage')}
        />
      }
    />
  );
}
