import { useTranslation } from 'react-i18next';
import { ScreenFrame, ScrollContent } from '../../../components/ui';
import type { ScreenProps } from '../../../navigation/routes';
import { ArticleView } from '../components/ArticleView';

export function ArticleScreen({ route }: ScreenProps<'Article'>) {
  const { t } = useTranslation();
  return (
    <ScreenFrame title={t('content.news.title')}>
      <ScrollContent tabIndex={0}>
        <ArticleView article={route.params.article} />
      </ScrollContent>
    </ScreenFrame>
  );
}
