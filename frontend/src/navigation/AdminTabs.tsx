import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import {
  ContentListScreen,
  CropListScreen,
  StationListScreen,
  UserListScreen,
} from '../features/admin';
import { SettingsScreen } from '../features/settings';
import type { AdminTabRoutes } from './adminRoutes';
import { TabBar, type TabItem } from './TabBar';

const Tabs = createBottomTabNavigator<AdminTabRoutes>();

export function AdminTabs() {
  const { t } = useTranslation();
  const items: Record<keyof AdminTabRoutes, TabItem> = {
    ContentList: {
      label: t('admin.tabs.content'),
      icon: 'newspaper-variant-outline',
      selectedIcon: 'newspaper-variant',
    },
    CropList: { label: t('admin.tabs.crops'), icon: 'sprout-outline', selectedIcon: 'sprout' },
    StationList: {
      label: t('admin.tabs.stations'),
      icon: 'access-point',
      selectedIcon: 'access-point',
    },
    UserList: {
      label: t('admin.tabs.people'),
      icon: 'account-group-outline',
      selectedIcon: 'account-group',
    },
    Settings: { label: t('tabs.settings'), icon: 'cog-outline', selectedIcon: 'cog' },
  };
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} items={items} />}
    >
      <Tabs.Screen name="ContentList" component={ContentListScreen} />
      <Tabs.Screen name="CropList" component={CropListScreen} />
      <Tabs.Screen name="StationList" component={StationListScreen} />
      <Tabs.Screen name="UserList" component={UserListScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
