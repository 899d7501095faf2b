import { cleanupAsync, configure } from '@testing-library/react-native/pure';
import { AccessibilityInfo } from 'react-native';

import '../src/i18n';

// The default of one second is too short on a busy CI machine.
configure({ asyncUtilTimeout: 10_000 });

// The library's own cleanup yields first, which lets an animation update the tree outside `act`.
afterEach(cleanupAsync);

beforeEach(() => jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear());

// react-native-modal reads `InteractionManager`, whose getter logs a deprecation warning.
Object.defineProperty(jest.requireActual('react-native'), 'InteractionManager', {
  get: () => jest.requireActual('react-native/Libraries/Interaction/InteractionManager').default,
});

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
