import { NavigationContainer } from '@react-navigation/native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';
import { FirstSyncScreen, useLanguageSync } from '../features/session';
import { useAppSelector, useAutoRefetch, useRuntime, useSyncTriggers } from '../hooks';
import { cropsApi, selectUser } from '../store';
import { NAVIGATION_THEME } from '../theme';
import { AdminNavigator } from './AdminNavigator';
import { ExpertNavigator } from './ExpertNavigator';
import { FarmerNavigator } from './FarmerNavigator';
import { navigationRef } from './routes';
import { SignInNavigator } from './SignInNavigator';

const NAVIGATORS_BY_ROLE = {
  farmer: FarmerNavigator,
  expert: ExpertNavigator,
  admin: AdminNavigator,
};

export function RootNavigator() {
  const { session } = useRuntime();
  useEffect(() => hideSplashScreen(), []);

  return (
    <NavigationContainer ref={navigationRef} theme={NAVIGATION_THEME}>
      {session ? <SignedInApp /> : <SignInNavigator />}
    </NavigationContainer>
  );
}

function SignedInApp() {
  const role = useAppSelector((state) => selectUser(state).role);
  const hasRecords = useAppSelector((state) => state.records.checkpoint.syncedAt !== null);
  const cropsQuery = cropsApi.useGetCropsQuery();
  useAutoRefetch(cropsQuery);
  useSyncTriggers();
  useLanguageSync();

  // Only the first start after a sign-in waits for the network.
  if (!hasRecords || !cropsQuery.data) {
    return <FirstSyncScreen catalogError={cropsQuery.error} onRetryCatalog={cropsQuery.refetch} />;
  }
  const RoleNavigator = NAVIGATORS_BY_ROLE[role];
  return <RoleNavigator />;
}
