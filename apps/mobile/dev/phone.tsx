import 'react-native-get-random-values';

import { registerRootComponent } from 'expo';
import { DevSettings } from 'react-native';

import { App } from '../src/App';
import type { Services } from '../src/native';
import { createPhoneServices } from '../src/native/phone';
import { createFakeBilling } from './fakeBilling';
import { createFakeIdentity } from './fakeIdentity';
import { fetchTestToken, storeToken, type TestAccount } from './testLogins';

// On Android, `adb reverse tcp:8000 tcp:8000` makes localhost reach the development server.
const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:8000';

const services: Services = {
  ...createPhoneServices(apiUrl, {}),
  billing: createFakeBilling(),
  identity: createFakeIdentity(apiUrl),
};

async function signIn(account: TestAccount): Promise<void> {
  await storeToken(services, await fetchTestToken(apiUrl, account));
  DevSettings.reload();
}

DevSettings.addMenuItem('Sign in: empty free account', () => void signIn('free'));
DevSettings.addMenuItem('Sign in: seeded Pro account', () => void signIn('pro'));

registerRootComponent(() => <App services={services} />);
