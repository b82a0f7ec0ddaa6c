import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { ASSIGNMENT_GROUPS, type AssignmentGroup } from '@ritumitra/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyView, ScreenFrame, SegmentedTabs } from '../../../components/ui';
import type { ExpertTabRoutes } from '../../../navigation/routes';
import { ExpertQuestionList } from '../components/ExpertQuestionList';

export function AssignmentsScreen({
  navigation,
}: BottomTabScreenProps<ExpertTabRoutes, 'Assignments'>) {
  const { t } = useTranslation();
  const [group, setGroup] = useState<AssignmentGroup>('needs_reply');

  return (
    <ScreenFrame title={t('expert.assignments.title')} hasBackButton={false}>
      <ExpertQuestionList
        request={{ url: '/expert/questions', filter: { group } }}
        header={
          <SegmentedTabs
            label={t('expert.assignments.title')}
            options={ASSIGNMENT_GROUPS.map((value) => ({
              value,
              label: t(`expert.statuses.${value}`),
            }))}
            value={group}
            onChange={setGroup}
          />
        }
        emptyView={
          <EmptyView
            picture="forum-outline"
            title={t(`expert.assignments.emptyTitles.${group}`)}
            message={t('expert.assignments.emptyMessage')}
            action={{
              label: t('expert.assignments.openQueue'),
              icon: 'inbox',
              onPress: () => navigation.navigate('Queue'),
            }}
          />
        }
      />
    </ScreenFrame>
  );
}
