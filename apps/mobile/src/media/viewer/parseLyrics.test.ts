import { parseLyrics } from './parseLyrics';

test('a tag labels the lines after it', () => {
  expect(parseLyrics('[Chorus]\r\n\r\nWindows down\r\nRadio loud')).toEqual([
    { label: 'Chorus', lines: ['Windows down', 'Radio loud'] },
  ]);
});

test('a blank line starts an unlabeled section', () => {
  expect(parseLyrics('One\n\n\nTwo [softly]\n')).toEqual([
    { label: null, lines: ['One'] },
    { label: null, lines: ['Two [softly]'] },
  ]);
});
