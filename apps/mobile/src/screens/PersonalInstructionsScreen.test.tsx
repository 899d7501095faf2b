import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildErrorResponse, buildUser, renderScreen } from '../../test';
import { PersonalInstructionsScreen } from './PersonalInstructionsScreen';

function renderWithText(text) {
  const result = renderScreen(PersonalInstructionsScreen);
  fireEvent.changeText(screen.getByLabelText('Personal instructions'), text);
  return result;
}

test('saves the instructions and closes', async () => {
  const { server, getCurrentRoute } = renderWithText(' Be brief. ');
  server.respond('PATCH /me', buildUser({ personalInstructions: 'Be brief.' }));

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  await waitFor(() => expect(getCurrentRoute().name).toBe('Tabs'));
  expect(server.getRequests('PATCH /me')[0].body).toEqual({ personalInstructions: 'Be brief.' });
});

test('keeps the text when saving fails', async () => {
  const { server } = renderWithText('Be brief.');
  server.respond('PATCH /me', buildErrorResponse(500, 'internal_error'));

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText('Something went wrong. Try again.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Be brief.')).toBeOnTheScreen();
});

test('refuses text over the limit', () => {
  renderWithText('a'.repeat(1501));

  expect(screen.getByText('Max 1,500 characters')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('asks before discarding unsaved text', () => {
  renderWithText('Be brief.');

  fireEvent.press(screen.getByRole('button', { name: 'Back' }));

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
