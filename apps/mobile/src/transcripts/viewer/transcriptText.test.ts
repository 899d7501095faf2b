import { findSegmentIndex, formatSubtitles } from './transcriptText';

const segments = [
  { startSec: 1.5, endSec: 4, text: 'Good morning.' },
  { startSec: 3599.25, endSec: 3601, text: 'Any\n\nquestions?' },
];

test('subtitles are numbered cues with millisecond timings', () => {
  expect(formatSubtitles(segments)).toBe(
    '1\n00:00:01,500 --> 00:00:04,000\nGood morning.\n\n' +
      '2\n00:59:59,250 --> 01:00:01,000\nAny questions?\n'
  );
});

test.each([
  [0, -1],
  [1.5, 0],
  [100, 0],
  [4000, 1],
])('position %d s belongs to segment index %d', (positionSec, expectedIndex) => {
  expect(findSegmentIndex(segments, positionSec)).toBe(expectedIndex);
});
