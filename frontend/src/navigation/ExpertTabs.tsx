import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { AssignmentsScreen, QueueScreen } from '../features/expert';
import { SettingsScreen } from '../features/settings';
import type { ExpertTabRoutes } from './routes';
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
    Settings: { label: t('tabs.settings'), icon: 'cog-outline', selectedIcon: 'cog' },
  };
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} items={items} />}
    >
      <Tabs.Screen name="Queue" component={QueueScreen} />
      <Tabs.Screen name="Assignments" component={AssignmentsScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
