import { useEffect, useState, type ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { ScreenBannerContext, ScrimProvider, ThemeProvider, ToastProvider } from './design';
import { type Services, ServicesProvider, useServices } from './native';
import { OfflineBanner } from './navigation/OfflineBanner';
import { type AppStore, selectThemePreference, useAppSelector } from './state';

const SCREEN_BANNER = <OfflineBanner />;

function PreferredThemeProvider({ children }: { children: ReactNode }) {
  const { localization } = useServices();
  const preference = useAppSelector(selectThemePreference);
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const colorScheme = preference === 'system' ? systemScheme : preference;

  return (
    <ThemeProvider colorScheme={colorScheme} isRtl={localization.getLayoutDirection() === 'rtl'}>
      <StatusBar barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeProvider>
  );
}

interface AppProvidersProps {
  services: Services;
  store: AppStore;
  children: ReactNode;
}

export function AppProviders({ services, store, children }: AppProvidersProps) {
  const [isScreenReaderEnabled, setIsScreenReaderEnabled] = useState(false);
  useEffect(() => services.screenReader.subscribe(setIsScreenReaderEnabled), [services]);

  return (
    <ServicesProvider value={services}>
      <StoreProvider store={store}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <KeyboardProvider>
              <PreferredThemeProvider>
                <ScreenBannerContext value={SCREEN_BANNER}>
                  <ScrimProvider>
                    <ToastProvider isScreenReaderEnabled={isScreenReaderEnabled}>
                      {children}
                    </ToastProvider>
                  </ScrimProvider>
                </ScreenBannerContext>
              </PreferredThemeProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </StoreProvider>
    </ServicesProvider>
  );
}
