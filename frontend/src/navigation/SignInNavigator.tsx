import { CodeEntryScreen, LanguagePickerScreen, PhoneEntryScreen } from '../features/session';
import { useAppSelector } from '../hooks';
import { Stack, STACK_OPTIONS } from './stack';

export function SignInNavigator() {
  const hasLanguage = useAppSelector((state) => state.preferences.language !== null);
  return (
    <Stack.Navigator
      initialRouteName={hasLanguage ? 'PhoneEntry' : 'LanguagePicker'}
      screenOptions={STACK_OPTIONS}
    >
      <Stack.Screen name="LanguagePicker" component={LanguagePickerScreen} />
      <Stack.Screen name="PhoneEntry" component={PhoneEntryScreen} />
      <Stack.Screen name="CodeEntry" component={CodeEntryScreen} />
    </Stack.Navigator>
  );
}
