import type { ConsoleMessage } from '@playwright/test';

const EXPECTED_PATTERNS = [
  // Chromium reports every refused or aborted request, and the tests cause those on purpose.
  /^Failed to load resource: /,
  /^WebSocket connection to .* failed/,
  // react-native-modal subscribes to Android's back button on every platform.
  /^BackHandler is not supported on web/,
  // react-native-web's TouchableWithoutFeedback, which is the backdrop of react-native-modal.
  /^Accessing element\.ref was removed in React 19/,
  // Reanimated's notice to developers, in the tests that turn on Reduce Motion.
  /^\[Reanimated\] Reduced motion setting is enabled/,
];

/** Is true for an error or a warning that matches none of `EXPECTED_PATTERNS`. */
export function isUnexpectedProblem(message: ConsoleMessage): boolean {
  const isProblem = message.type() === 'error' || message.type() === 'warning';
  return isProblem && !EXPECTED_PATTERNS.some(pattern => pattern.test(message.text()));
}
