import { fireEvent, screen } from '@testing-library/react-native';

import { buildJob, buildMediaItem, buildTranscript, renderScreen } from '../../test';
import { LibraryScreen } from './LibraryScreen';

const DATA = {
  media: [
    buildMediaItem({ id: 'image', createdAt: '2027-01-01T00:00:00Z' }),
    buildMediaItem({ id: 'song', type: 'song', createdAt: '2027-01-03T00:00:00Z' }),
  ],
  transcripts: [buildTranscript({ createdAt: '2027-01-02T00:00:00Z' })],
  jobs: [
    buildJob({ id: 'song-job', type: 'music' }),
    buildJob({ id: 'pdf-job', type: 'document' }),
  ],
};

const listTiles = () => screen.queryAllByTestId(/^(tile-|job-tile)/).map(tile => tile.props.testID);

// FlashList updates its state from timers, which would otherwise fire after a test has ended.
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('running media jobs come first, then every item from the newest', () => {
  renderScreen(LibraryScreen, { data: DATA });

  expect(listTiles()).toEqual(['job-tile', 'tile-song', 'tile-transcript', 'tile-image']);
});

test('a filter keeps the items and the jobs of its type', () => {
  renderScreen(LibraryScreen, { data: DATA });

  fireEvent.press(screen.getByText('Songs'));

  expect(listTiles()).toEqual(['job-tile', 'tile-song']);
});

test('an empty filter leads to the tool that fills it', () => {
  const { getCurrentRoute } = renderScreen(LibraryScreen, { data: DATA });
  fireEvent.press(screen.getByText('Recordings'));

  fireEvent.press(screen.getByTestId('library-empty-action'));

  expect(getCurrentRoute()?.name).toBe('Recorder');
});

test('5,000 items mount a bounded number of tiles', () => {
  const media = Array.from({ length: 5000 }, (_, index) =>
    buildMediaItem({ id: `media-${index}` })
  );

  renderScreen(LibraryScreen, { data: { media } });

  expect(listTiles().length).toBeLessThan(100);
});
