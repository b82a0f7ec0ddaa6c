import { useNavigation } from '@react-navigation/native';
import type { PublishedContent } from '@ritumitra/domain';
import { Column, Icon, Panel, Row, ThemedText } from '../../../components/ui';
import { ContentByline } from './ContentByline';
import { ContentPicture } from './ContentPicture';
import { FallbackLanguageTag } from './FallbackLanguageTag';

export function ArticleCard({ article }: { article: PublishedContent }) {
  const navigation = useNavigation();
  return (
    <Panel onPress={() => navigation.navigate('Article', { article })}>
      <Row gap="md">
        <ContentPicture cropIds={article.cropIds} size={48} />
        <Column fill gap="xs">
          <ThemedText bold>{article.title}</ThemedText>
          <ContentByline item={article} />
          {article.isFallback && <FallbackLanguageTag />}
        </Column>
        <Icon name="chevron-right" size={24} />
      </Row>
    </Panel>
  );
}
