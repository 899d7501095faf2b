import { configure } from '@testing-library/react-native';

import '../src/i18n';

// The default of one second is too short on a busy CI machine.
configure({ asyncUtilTimeout: 10_000 });

jest.mock('expo-image', () => {
  const { Image } = jest.requireActual('react-native');
  return { Image };
});
jest.mock('expo-linear-gradient', () => ({
  LinearGradient: jest.requireActual('react-native').View,
}));
jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest')
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default
);
