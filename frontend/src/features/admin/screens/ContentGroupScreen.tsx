import { useNavigation } from '@react-navigation/native';
import type { Content } from '@ritumitra/domain';
import { useTranslation } from 'react-i18next';
import {
  HeroPanel,
  ListRow,
  NotFoundView,
  RowGroup,
  ScreenFrame,
  StatusBanner,
  StatusTag,
} from '../../../components/ui';
import { usePlotLabels } from '../../../hooks';
import type { ScreenProps } from '../../../navigation/routes';
import { ContentGroupPicture } from '../components/ContentGroupPicture';
import { EDITING_LANGUAGES } from '../components/LanguageMark';
import { QueryContent } from '../components/QueryContent';
import { TRANSLATION_STATE_STYLES } from '../contentStyles';
import { buildContentDraft } from '../forms/contentForm';
import { useContentLabels } from '../hooks/useContentLabels';
import { REFETCH_ON_MOUNT } from '../store/adminApi';
import { contentAdminApi } from '../store/contentAdminApi';

export function ContentGroupScreen({ route }: ScreenProps<'ContentGroup'>) {
  const { t } = useTranslation();
  const query = contentAdminApi.useListTranslationsQuery(route.params.groupId, REFETCH_ON_MOUNT);
  return (
    <ScreenFrame title={t('admin.content.translations')}>
      <QueryContent query={query}>
        {({ items }) => <Translations groupItems={items} />}
      </QueryContent>
    </ScreenFrame>
  );
}

function Translations({ groupItems }: { groupItems: Content[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { findMainItem, getTranslationState } = useContentLabels();
  const { getCropListLabel } = usePlotLabels();
  const mainItem = findMainItem(groupItems);
  if (!mainItem) return <NotFoundView />;

  const rows = EDITING_LANGUAGES.map((lang) => {
    const item = groupItems.find((content) => content.lang === lang);
    return { lang, item, state: getTranslationState(item) };
  });
  const hasFallback = rows.some(({ lang, state }) => lang === 'en' && state === 'published');

  return (
    <>
      <HeroPanel
        picture={<ContentGroupPicture content={mainItem} />}
        title={mainItem.title}
        subtitle={getCropListLabel(mainItem.cropIds)}
      />
      {!hasFallback && <StatusBanner icon="translate" message={t('admin.content.noFallback')} />}
      <RowGroup>
        {rows.map(({ lang, item, state }) => (
          <ListRow
            key={lang}
            title={t(`languages.${lang}`)}
            subtitle={item?.title}
            onPress={() => {
              const content = item ?? buildContentDraft({ kind: mainItem.kind, lang }, mainItem);
              navigation.navigate('ContentForm', { content, groupItems });
            }}
          >
            <StatusTag label={t(`admin.states.${state}`)} {...TRANSLATION_STATE_STYLES[state]} />
          </ListRow>
        ))}
      </RowGroup>
    </>
  );
}
