import { ExpertThreadScreen, useLiveQuestions } from '../features/expert';
import { ACCOUNT_SCREENS } from './accountScreens';
import { ExpertTabs } from './ExpertTabs';
import { Stack, STACK_OPTIONS } from './stack';

export function ExpertNavigator() {
  useLiveQuestions();
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="ExpertTabs" component={ExpertTabs} />
      <Stack.Screen name="ExpertThread" component={ExpertThreadScreen} />
      {ACCOUNT_SCREENS}
    </Stack.Navigator>
  );
}
