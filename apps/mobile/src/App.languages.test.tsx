import { render, screen } from '@testing-library/react-native';

import { createFakeApi, createFakeServices } from '../test';
import { App } from './App';
import { i18n } from './i18n';
import { STORAGE_KEYS } from './state';

// Detects a static import, which would parse a language without adding it to `i18n`.
jest.mock('./i18n/locales/fr.json', () => {
  throw new Error('fr.json was evaluated while French is not the active language');
});

test('start-up loads only the active language and English', async () => {
  const services = createFakeServices();
  await services.keyValueStorage.setItem(STORAGE_KEYS.preferences, '{"language":"de"}');
  createFakeApi();

  render(<App services={services} />);
  await screen.findByTestId('welcome-screen');

  expect(Object.keys(i18n.store.data)).toEqual(['en', 'de']);
});
