import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { AdviceScreen } from '../features/advice';
import { CalendarScreen, GuidancePrefetcher } from '../features/calendar';
import { HomeScreen } from '../features/home';
import { TrackerScreen } from '../features/tracker';
import { WeatherScreen } from '../features/weather';
import type { FarmerTabRoutes } from './routes';
import { TabBar, type TabItem } from './TabBar';

const Tabs = createBottomTabNavigator<FarmerTabRoutes>();

export function FarmerTabs() {
  const { t } = useTranslation();
  const items: Record<keyof FarmerTabRoutes, TabItem> = {
    Home: { label: t('tabs.home'), icon: 'home-outline', selectedIcon: 'home' },
    Weather: {
      label: t('tabs.weather'),
      icon: 'weather-partly-cloudy',
      selectedIcon: 'weather-partly-cloudy',
    },
    Calendar: {
      label: t('tabs.calendar'),
      icon: 'calendar-month-outline',
      selectedIcon: 'calendar-month',
    },
    Tracker: { label: t('tabs.tracker'), icon: 'notebook-outline', selectedIcon: 'notebook' },
    Advice: { label: t('tabs.advice'), icon: 'forum-outline', selectedIcon: 'forum' },
  };
  return (
    <>
      <GuidancePrefetcher />
      <Tabs.Navigator
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} items={items} />}
      >
        <Tabs.Screen name="Home" component={HomeScreen} />
        <Tabs.Screen name="Weather" component={WeatherScreen} />
        <Tabs.Screen name="Calendar" component={CalendarScreen} />
        <Tabs.Screen name="Tracker" component={TrackerScreen} />
        <Tabs.Screen name="Advice" component={AdviceScreen} />
      </Tabs.Navigator>
    </>
  );
}
