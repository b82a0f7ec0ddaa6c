import { AlertDetailScreen, AlertListScreen } from '../features/alerts';
import { TaskDetailScreen, TaskFormScreen } from '../features/calendar';
import { ArticleScreen, VideoPlayerScreen } from '../features/content';
import { FarmDetailScreen, FarmFormScreen, FarmListScreen } from '../features/farms';
import { PlotIrrigationScreen, PumpFlowScreen } from '../features/irrigation';
import { useNotificationHandling } from '../features/notifications';
import { PlotDetailScreen, PlotFormScreen } from '../features/plots';
import { ProfileSetupScreen } from '../features/profile';
import { QuestionFormScreen, QuestionThreadScreen } from '../features/questions';
import { SettingsScreen } from '../features/settings';
import { StationScreen } from '../features/station';
import { ActivityFormScreen } from '../features/tracker';
import { WeatherDayScreen } from '../features/weather';
import { useAppSelector } from '../hooks';
import { selectUser } from '../store';
import { ACCOUNT_SCREENS } from './accountScreens';
import { FarmerTabs } from './FarmerTabs';
import { Stack, STACK_OPTIONS } from './stack';

export function FarmerNavigator() {
  const { name, district } = useAppSelector(selectUser);
  useNotificationHandling();

  return (
    <Stack.Navigator
      initialRouteName={name && district ? 'FarmerTabs' : 'ProfileSetup'}
      screenOptions={STACK_OPTIONS}
    >
      <Stack.Screen name="FarmerTabs" component={FarmerTabs} />
      <Stack.Screen name="AlertDetail" component={AlertDetailScreen} />
      <Stack.Screen name="AlertList" component={AlertListScreen} />
      <Stack.Screen name="TaskDetail" component={TaskDetailScreen} />
      <Stack.Screen name="TaskForm" component={TaskFormScreen} />
      <Stack.Screen name="Article" component={ArticleScreen} />
      <Stack.Screen name="VideoPlayer" component={VideoPlayerScreen} />
      <Stack.Screen name="FarmDetail" component={FarmDetailScreen} />
      <Stack.Screen name="FarmForm" component={FarmFormScreen} />
      <Stack.Screen name="FarmList" component={FarmListScreen} />
      <Stack.Screen name="PlotIrrigation" component={PlotIrrigationScreen} />
      <Stack.Screen name="PumpFlow" component={PumpFlowScreen} />
      <Stack.Screen name="PlotDetail" component={PlotDetailScreen} />
      <Stack.Screen name="PlotForm" component={PlotFormScreen} />
      <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
      <Stack.Screen name="QuestionForm" component={QuestionFormScreen} />
      <Stack.Screen
        name="QuestionThread"
        component={QuestionThreadScreen}
        getId={({ params }) => params.questionId}
      />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Station" component={StationScreen} />
      <Stack.Screen name="ActivityForm" component={ActivityFormScreen} />
      <Stack.Screen name="WeatherDay" component={WeatherDayScreen} />
      {ACCOUNT_SCREENS}
    </Stack.Navigator>
  );
}
