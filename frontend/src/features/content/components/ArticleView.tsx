import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { ActionButton, Column, ErrorBanner } from '../../../components/ui';
import { useAction } from '../../../hooks';
import type { DisplayedContent } from '../types';
import { ContentText } from './ContentText';

/** An article's text, and its link when it has one. It does not scroll. */
export function ArticleView({ article }: { article: DisplayedContent }) {
  const { t } = useTranslation();
  const linkOpening = useAction(openURL);
  const { url } = article;

  return (
    <Column gap="sm">
      <ContentText item={article} />
      <ErrorBanner error={linkOpening.error} />
      {url ? (
        <ActionButton
          variant="outlined"
          icon="open-in-new"
          label={t('content.news.openLink')}
          onPress={() => linkOpening.run(url)}
        />
      ) : null}
    </Column>
  );
}
