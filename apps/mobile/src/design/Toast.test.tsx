import { act, fireEvent, renderHook, screen } from '@testing-library/react-native';

import { ToastProvider, useToast } from './Toast';

function showUndoToast({ isScreenReaderEnabled = false } = {}) {
  const { result } = renderHook(useToast, {
    wrapper: props => <ToastProvider isScreenReaderEnabled={isScreenReaderEnabled} {...props} />,
  });
  const onExpire = jest.fn();
  act(() =>
    result.current({ message: 'Deleted', action: { label: 'Undo', onPress: jest.fn() }, onExpire })
  );
  return { showToast: result.current, onExpire };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a toast expires after its duration', () => {
  const { onExpire } = showUndoToast();

  act(() => jest.advanceTimersByTime(10_000));

  expect(onExpire).toHaveBeenCalledTimes(1);
});

test('a toast offers its action for longer under a screen reader', () => {
  showUndoToast({ isScreenReaderEnabled: true });

  act(() => jest.advanceTimersByTime(10_000));

  expect(screen.getByText('Undo')).toBeOnTheScreen();
});

test('a toast expires when another replaces it', () => {
  const { showToast, onExpire } = showUndoToast();

  act(() => showToast({ message: 'Copied' }));

  expect(onExpire).toHaveBeenCalledTimes(1);
});

test('a toast whose action was pressed never expires', () => {
  const { showToast, onExpire } = showUndoToast();

  fireEvent.press(screen.getByText('Undo'));
  act(() => showToast({ message: 'Copied' }));

  expect(onExpire).not.toHaveBeenCalled();
});
