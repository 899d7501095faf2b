import { act, fireEvent, screen } from '@testing-library/react-native';

/** Presses a control, and resolves when the promises that the press started have settled. */
export function pressByTestId(testId: string): Promise<void> {
  return act(async () => fireEvent.press(screen.getByTestId(testId)));
}
