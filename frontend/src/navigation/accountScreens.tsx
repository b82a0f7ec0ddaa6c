import { PendingWritesScreen } from '../features/outbox';
import { ProfileFormScreen } from '../features/profile';
import { CreditsScreen } from '../features/settings';
import { Stack } from './stack';

export const ACCOUNT_SCREENS = (
  <>
    <Stack.Screen name="ProfileForm" component={ProfileFormScreen} />
    <Stack.Screen name="PendingWrites" component={PendingWritesScreen} />
    <Stack.Screen name="Credits" component={CreditsScreen} />
  </>
);
