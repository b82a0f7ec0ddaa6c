import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { AssignmentsScreen, type ExpertTabRoutes, QueueScreen } from '../features/expert';
import { PreferencesScreen } from '../features/settings';
import { TabBar, type TabItem } from './TabBar';

const Tabs = createBottomTabNavigator<ExpertTabRoutes>();

export function ExpertTabs() {
  const { t } = useTranslation();
  const items: Record<keyof ExpertTabRoutes, TabItem> = {
    Queue: { label: t('expert.queue.title'), icon: 'inbox-outline', selectedIcon: 'inbox' },
    Assignments: {
      label: t('expert.assignments.title'),
      icon: 'forum-outline',
      selectedIcon: 'forum',
    },
    ExpertSettings: { label: t('tabs.settings'), icon: 'cog-outline', selectedIcon: 'cog' },
  };
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} items={items} />}
    >
      <Tabs.Screen name="Queue" component={QueueScreen} />
      <Tabs.Screen name="Assignments" component={AssignmentsScreen} />
      <Tabs.Screen name="ExpertSettings" component={PreferencesScreen} />
    </Tabs.Navigator>
  );
}
