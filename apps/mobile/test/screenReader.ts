import { fireEvent } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import type { ReactTestInstance } from 'react-test-renderer';

/** Returns what a screen reader was asked to say in the current test, in order. */
export function getAnnouncements(): string[] {
  return jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls.map(([text]) => text);
}

/** Runs an action as a screen reader does, which offers only the actions that `element` declares. */
export function runAccessibilityAction(element: ReactTestInstance, actionName: string): void {
  expect(element.props.accessibilityActions).toContainEqual(
    expect.objectContaining({ name: actionName })
  );
  fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } });
}
