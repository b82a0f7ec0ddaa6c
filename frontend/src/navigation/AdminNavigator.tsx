import {
  AppointmentFormScreen,
  CareNumberFormScreen,
  ContentFormScreen,
  ContentGroupScreen,
  CropDetailScreen,
  CropFormScreen,
  RegisteredStationScreen,
  RuleFormScreen,
  StageDetailScreen,
  StageFormScreen,
  StationRegistrationScreen,
  TemplateFormScreen,
  WaterUseFormScreen,
} from '../features/admin';
import { ACCOUNT_SCREENS } from './accountScreens';
import { AdminTabs } from './AdminTabs';
import { Stack, STACK_OPTIONS } from './stack';

export function AdminNavigator() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="AdminTabs" component={AdminTabs} />
      <Stack.Screen name="ContentGroup" component={ContentGroupScreen} />
      <Stack.Screen name="ContentForm" component={ContentFormScreen} />
      <Stack.Screen name="CropDetail" component={CropDetailScreen} />
      <Stack.Screen name="CropForm" component={CropFormScreen} />
      <Stack.Screen name="WaterUseForm" component={WaterUseFormScreen} />
      <Stack.Screen name="StageDetail" component={StageDetailScreen} />
      <Stack.Screen name="StageForm" component={StageFormScreen} />
      <Stack.Screen name="TemplateForm" component={TemplateFormScreen} />
      <Stack.Screen name="RuleForm" component={RuleFormScreen} />
      <Stack.Screen name="StationRegistration" component={StationRegistrationScreen} />
      <Stack.Screen name="RegisteredStation" component={RegisteredStationScreen} />
      <Stack.Screen name="AppointmentForm" component={AppointmentFormScreen} />
      <Stack.Screen name="CareNumberForm" component={CareNumberFormScreen} />
      {ACCOUNT_SCREENS}
    </Stack.Navigator>
  );
}
