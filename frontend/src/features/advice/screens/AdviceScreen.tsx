import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FixedTabs, ScreenFrame } from '../../../components/ui';
import { FarmerHeaderActions } from '../../alerts';
import { NewsList, VideoList } from '../../content';
import { QuestionList } from '../../questions';

const LISTS_BY_SECTION = { questions: QuestionList, videos: VideoList, news: NewsList };
type Section = keyof typeof LISTS_BY_SECTION;

export function AdviceScreen() {
  const { t } = useTranslation();
  const [section, setSection] = useState<Section>('questions');
  const SelectedList = LISTS_BY_SECTION[section];

  return (
    <ScreenFrame
      title={t('tabs.advice')}
      hasBackButton={false}
      headerActions={<FarmerHeaderActions />}
    >
      <FixedTabs<Section>
        label={t('tabs.advice')}
        options={[
          { value: 'questions', label: t('advice.askExpert'), icon: 'account-question' },
          { value: 'videos', label: t('advice.videos'), icon: 'play-circle-outline' },
          { value: 'news', label: t('advice.news'), icon: 'newspaper-variant-outline' },
        ]}
        value={section}
        onChange={setSection}
      />
      <SelectedList />
    </ScreenFrame>
  );
}
