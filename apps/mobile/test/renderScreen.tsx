import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render } from '@testing-library/react-native';
import type { ComponentType } from 'react';

import { AppProviders } from '../src/AppProviders';
import { createTestStore, type TestStoreOptions } from './createTestStore';

const Stack = createNativeStackNavigator();

const ROUTE_NAMES = [
  'Home',
  'ChatList',
  'Create',
  'Library',
  'Settings',
  'Language',
  'Welcome',
  'Code',
  'Tabs',
  'Chat',
  'Characters',
  'CharacterDetail',
  'CharacterEditor',
  'JobProgress',
  'MediaViewer',
  'Documents',
  'DocumentPage',
  'Transcribe',
  'Transcript',
  'Recorder',
  'Search',
  'Paywall',
  'Privacy',
  'PersonalInstructions',
];

interface RenderScreenOptions extends TestStoreOptions {
  params?: object;
  /** A result of `createTestStore`, for responses that must exist before the first render. */
  testStore?: ReturnType<typeof createTestStore>;
}

function EmptyScreen() {
  return null;
}

/** Renders `Screen` inside the app's providers, on top of `Tabs`. Every other route is empty. */
export function renderScreen<Props>(
  Screen: ComponentType<Props>,
  options: RenderScreenOptions = {}
) {
  const testStore = options.testStore ?? createTestStore(options);
  const navigation = createNavigationContainerRef();
  const routes = [{ name: 'Tabs' }, { name: 'ScreenUnderTest', params: options.params }];

  render(
    <AppProviders services={testStore.services} store={testStore.store}>
      <NavigationContainer ref={navigation} initialState={{ routes }}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="ScreenUnderTest" component={Screen as ComponentType} />
          {ROUTE_NAMES.map(name => (
            <Stack.Screen key={name} name={name} component={EmptyScreen} />
          ))}
        </Stack.Navigator>
      </NavigationContainer>
    </AppProviders>
  );
  return { ...testStore, getCurrentRoute: () => navigation.getCurrentRoute() };
}
