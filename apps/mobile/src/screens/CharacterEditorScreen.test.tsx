import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildCharacter, buildErrorResponse, NETWORK_FAILURE, renderScreen } from '../../test';
import { CharacterEditorScreen } from './CharacterEditorScreen';

const character = buildCharacter({ isBuiltIn: false, name: 'Vega', revision: 3 });
const updateRoute = `PUT /characters/${character.id}`;

async function renderEditor(params = {}) {
  const result = renderScreen(CharacterEditorScreen, { params, data: { characters: [character] } });
  await screen.findByTestId('character-name');
  return result;
}

function saveWithName(name) {
  fireEvent.changeText(screen.getByTestId('character-name'), name);
  fireEvent.press(screen.getByTestId('character-save'));
}

test('a name of only spaces shows an inline error and is not sent', async () => {
  const { server } = await renderEditor();
  saveWithName('   ');

  expect(await screen.findByText('Enter a name')).toBeOnTheScreen();
  expect(server.getRequests('POST /characters')).toEqual([]);
});

test('a name of 41 characters shows the limit', async () => {
  await renderEditor();
  saveWithName('a'.repeat(41));

  expect(await screen.findByText('Max 40 characters')).toBeOnTheScreen();
});

test('a name of 40 emoji is within the limit', async () => {
  const { server, getCurrentRoute } = await renderEditor();
  server.respond('POST /characters', ({ body }) => ({ ...character, ...body }));
  saveWithName('🚀'.repeat(40));

  await waitFor(() => expect(getCurrentRoute().name).toBe('Characters'));
});

test('a failed save keeps the typed name', async () => {
  const { server } = await renderEditor();
  server.respond('POST /characters', NETWORK_FAILURE);
  saveWithName('Orion');

  await screen.findByTestId('character-error');
  expect(screen.getByTestId('character-name')).toHaveDisplayValue('Orion');
});

test('an edit after a lost response updates the character that was created', async () => {
  const { server, getCurrentRoute } = await renderEditor();
  server.respond('POST /characters', buildErrorResponse(500, 'internal_error'), character);
  saveWithName(character.name);
  await screen.findByTestId('character-error');
  const route = `PUT /characters/${server.getRequests('POST /characters')[0].body.id}`;
  server.respond(route, character);

  saveWithName('Orion');

  await waitFor(() => expect(getCurrentRoute().name).toBe('Characters'));
  expect(server.getRequests(route)).toMatchObject([{ body: { name: 'Orion', revision: 3 } }]);
});

test('saving again after a conflict replaces the newer revision', async () => {
  const { server, getCurrentRoute } = await renderEditor({ characterId: character.id });
  server.respond(updateRoute, buildErrorResponse(409, 'conflict', { revision: 8 }), character);
  saveWithName('Orion');
  await screen.findByText(/changed on another device/);
  saveWithName('Orion');

  await waitFor(() => expect(getCurrentRoute().name).toBe('Characters'));
  expect(server.getRequests(updateRoute).map(({ body }) => body.revision)).toEqual([3, 8]);
});

test('leaving with unsaved changes asks first', async () => {
  await renderEditor();
  fireEvent.changeText(screen.getByTestId('character-name'), 'Orion');
  fireEvent.press(screen.getByTestId('header-back'));

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
