import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import { createTestStore } from '../../test';
import { AppProviders } from '../AppProviders';
import { PhotoImage } from './PhotoImage';

function renderPhoto() {
  const { store, server, services } = createTestStore();
  const buildElement = (id: string, remoteUrl: string) => (
    <AppProviders services={services} store={store}>
      <PhotoImage photo={{ id, remoteUrl }} accessibilityLabel="Photo" />
    </AppProviders>
  );
  render(buildElement('photo-1', 'first-url'));
  return {
    server,
    updatePhoto: (id: string, remoteUrl: string) => screen.rerender(buildElement(id, remoteUrl)),
  };
}

const getShownUrl = () => screen.getByLabelText('Photo').props.source.uri;

test('a new signature does not reload the photo', () => {
  const { updatePhoto } = renderPhoto();

  updatePhoto('photo-1', 'second-url');

  expect(getShownUrl()).toBe('first-url');
});

test('another photo replaces it', () => {
  const { updatePhoto } = renderPhoto();

  updatePhoto('photo-2', 'second-url');

  expect(getShownUrl()).toBe('second-url');
});

test('a URL that fails is replaced by a fresh one', async () => {
  const { server } = renderPhoto();
  server.respond('GET /photos/photo-1', { id: 'photo-1', remoteUrl: 'fresh-url' });

  fireEvent(screen.getByLabelText('Photo'), 'error');

  await waitFor(() => expect(getShownUrl()).toBe('fresh-url'));
});
