import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ScreenFrame, SegmentedTabs } from '../../../components/ui';
import { spacing } from '../../../theme';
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
      <View style={styles.tabs}>
        <SegmentedTabs<Section>
          label={t('tabs.advice')}
          options={[
            { value: 'questions', label: t('advice.askExpert'), icon: 'account-question' },
            { value: 'videos', label: t('advice.videos'), icon: 'play-circle-outline' },
            { value: 'news', label: t('advice.news'), icon: 'newspaper-variant-outline' },
          ]}
          value={section}
          onChange={setSection}
        />
      </View>
      <SelectedList />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.xs },
});
