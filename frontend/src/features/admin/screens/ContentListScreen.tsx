import { useNavigation } from '@react-navigation/native';
import { type ContentKind, contentKindSchema } from '@ritumitra/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActionButton,
  EmptyView,
  PagedList,
  ScreenFrame,
  SegmentedTabs,
} from '../../../components/ui';
import { ContentGroupCard } from '../components/ContentGroupCard';
import { ForecastStatusBanner } from '../components/ForecastStatusBanner';
import { QueryStatusLine } from '../components/QueryContent';
import { NoMatchView, SearchBox } from '../components/SearchBox';
import { CONTENT_KIND_ICONS } from '../contentStyles';
import { buildContentDraft } from '../forms/contentForm';
import { REFETCH_ON_MOUNT } from '../store/adminApi';
import { contentAdminApi } from '../store/contentAdminApi';

export function ContentListScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [kind, setKind] = useState<ContentKind>('video');
  const [search, setSearch] = useState('');
  const query = contentAdminApi.useListContentGroupsInfiniteQuery(
    { kind, search },
    REFETCH_ON_MOUNT,
  );
  const kindOptions = contentKindSchema.options.map((value) => ({
    value,
    label: t(`admin.content.kinds.${value}`),
    icon: CONTENT_KIND_ICONS[value],
  }));

  function openNewItem(): void {
    navigation.navigate('ContentForm', {
      content: buildContentDraft({ kind, lang: 'en' }),
      groupItems: [],
    });
  }

  return (
    <ScreenFrame
      title={t('admin.tabs.content')}
      hasBackButton={false}
      footer={
        <ActionButton icon="plus" label={t(`admin.content.add.${kind}`)} onPress={openNewItem} />
      }
    >
      <PagedList
        query={query}
        getKey={(group) => group.translationGroupId}
        renderItem={(group) => <ContentGroupCard group={group} />}
        header={
          <>
            <ForecastStatusBanner />
            <SegmentedTabs
              label={t('admin.tabs.content')}
              options={kindOptions}
              value={kind}
              onChange={setKind}
            />
            <SearchBox label={t('admin.content.search')} onSearch={setSearch} />
            <QueryStatusLine query={query} />
          </>
        }
        emptyView={
          search ? (
            <NoMatchView />
          ) : (
            <EmptyView
              picture={CONTENT_KIND_ICONS[kind]}
              title={t('admin.content.empty')}
              message={t('admin.content.emptyHint')}
            />
          )
        }
      />
    </ScreenFrame>
  );
}
