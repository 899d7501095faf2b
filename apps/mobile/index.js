import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './src/App';
import { createPhoneServices } from './src/native/phone';

// Expo inlines each EXPO_PUBLIC_ variable when it builds the bundle; see release/README.md.
const services = createPhoneServices(process.env.EXPO_PUBLIC_API_URL, {
  googleWebClientId: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
  googleIosClientId: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
  appleServicesId: process.env.EXPO_PUBLIC_APPLE_SERVICES_ID,
  appleRedirectUri: process.env.EXPO_PUBLIC_APPLE_REDIRECT_URI,
});

registerRootComponent(() => createElement(App, { services }));
