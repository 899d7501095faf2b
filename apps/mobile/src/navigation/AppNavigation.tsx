import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useEffect, useMemo } from 'react';

import { useTheme } from '../design';
import { JobMonitor } from '../jobs';
import { RecorderMonitor } from '../recorder';
import {
  paywallOpened,
  selectIsSignedIn,
  selectPaywallRequest,
  useAppDispatch,
  useAppSelector,
} from '../state';
import { RecordingRecovery } from '../transcripts';
import { RootNavigator } from './RootNavigator';
import type { RootStackParamList } from './types';

export function AppNavigation() {
  const { colors, colorScheme, isRtl } = useTheme();
  const dispatch = useAppDispatch();
  const navigationRef = useNavigationContainerRef<RootStackParamList>();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const paywallRequest = useAppSelector(selectPaywallRequest);

  useEffect(() => {
    if (!paywallRequest) return;
    navigationRef.navigate('Paywall', paywallRequest);
    dispatch(paywallOpened());
  }, [dispatch, navigationRef, paywallRequest]);

  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: colorScheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.background, card: colors.background },
    }),
    [colors, colorScheme]
  );

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      direction={isRtl ? 'rtl' : 'ltr'}
      documentTitle={{ enabled: false }}
    >
      <RootNavigator />
      {isSignedIn && <JobMonitor />}
      {isSignedIn && <RecorderMonitor />}
      {isSignedIn && <RecordingRecovery />}
    </NavigationContainer>
  );
}
