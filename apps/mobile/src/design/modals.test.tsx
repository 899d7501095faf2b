import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { Modal } from 'react-native';

import { ActionSheet } from './ActionSheet';
import { ConfirmDialog } from './ConfirmDialog';
import { PromptDialog } from './PromptDialog';

function useVisibility() {
  const [isVisible, setIsVisible] = useState(true);
  return { isVisible, onClose: () => setIsVisible(false) };
}

function Menu({ onCopy }: { onCopy: () => void }) {
  return <ActionSheet actions={[{ label: 'Copy', onPress: onCopy }]} {...useVisibility()} />;
}

function Confirmation({ onConfirm }: { onConfirm: () => void }) {
  return (
    <ConfirmDialog
      title="Remove it?"
      confirmLabel="Remove"
      onConfirm={onConfirm}
      {...useVisibility()}
    />
  );
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('an action sheet runs the chosen action only after it has left the screen', async () => {
  const onCopy = jest.fn(() => screen.queryByText('Copy'));
  render(<Menu onCopy={onCopy} />);

  fireEvent.press(screen.getByText('Copy'));

  await waitFor(() => expect(onCopy).toHaveReturnedWith(null));
});

test('the Android back button closes a sheet without running an action', async () => {
  const onCopy = jest.fn();
  render(<Menu onCopy={onCopy} />);

  act(() => screen.UNSAFE_getByType(Modal).props.onRequestClose());

  await waitFor(() => expect(screen.queryByText('Copy')).toBeNull());
  expect(onCopy).not.toHaveBeenCalled();
});

test('a double tap confirms a dialog once', async () => {
  const onConfirm = jest.fn();
  render(<Confirmation onConfirm={onConfirm} />);

  fireEvent.press(screen.getByText('Remove'));
  fireEvent.press(screen.getByText('Remove'));

  await waitFor(() => expect(onConfirm).toHaveBeenCalledTimes(1));
});

test.each([
  ['blank', '   '],
  ['over the limit', 'abcd'],
])('a prompt dialog refuses text that is %s', (_description, text) => {
  render(
    <PromptDialog
      isVisible
      title="Rename"
      label="Title"
      confirmLabel="Save"
      maxCodePoints={3}
      onSubmit={jest.fn()}
      onClose={jest.fn()}
    />
  );

  fireEvent.changeText(screen.getByLabelText('Title'), text);

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});
