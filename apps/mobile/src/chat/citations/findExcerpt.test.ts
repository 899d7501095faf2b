import { findExcerpt } from './findExcerpt';

const FILLER = 'Unrelated filler words continue here. '.repeat(10);

test('highlights the sentence that shares the most words with the claim', () => {
  const passage = 'Cells have walls.\nMost of the ATP is made\nin mitochondria. Roots grow down.';

  expect(findExcerpt(passage, 'Mitochondria make most ATP.')).toEqual({
    before: 'Cells have walls. ',
    match: 'Most of the ATP is made in mitochondria.',
    after: ' Roots grow down.',
  });
});

test('shortens the context on both sides', () => {
  const { before, after } = findExcerpt(`${FILLER}Light bends. ${FILLER}`, 'Light bends');

  expect([before[0], after.at(-1)]).toEqual(['…', '…']);
});

test('matches text without spaces', () => {
  expect(findExcerpt('今天下雨。线粒体产生能量。', '能量来自线粒体').match).toBe(
    '线粒体产生能量。'
  );
});

test('shows the start of the passage when no word is shared', () => {
  expect(findExcerpt('Light bends.', 'Свет')).toEqual({
    before: '',
    match: '',
    after: 'Light bends.',
  });
});
