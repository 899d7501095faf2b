import { convertToPlainText, createPreviewText } from './plainText';
import { detectTextDirection } from './textDirection';

test('plain text keeps list markers and code', () => {
  expect(convertToPlainText('# Steps\n\n3. **Run**\n\n```\nls\n```')).toBe('Steps\n\n3. Run\n\nls');
});

test('prose omits code, display formulas and citations', () => {
  const markdown = 'Cells divide.[p. 3]\n\n```\nls\n```\n\n$$x$$\n\n- Twice';

  expect(convertToPlainText(markdown, { isProseOnly: true })).toBe('Cells divide.\n\nTwice');
});

test('a preview of truncated Markdown is one line without markers', () => {
  expect(createPreviewText('## Light\n\nAir scatters **short wave')).toBe(
    'Light Air scatters short wave'
  );
});

test.each([
  ['1. مرحبا world', 'rtl'],
  ['“שלום”', 'rtl'],
  ['Hello مرحبا', 'ltr'],
  ['123', undefined],
])('the direction of %s is %s', (text, expectedDirection) => {
  expect(detectTextDirection(text)).toBe(expectedDirection);
});
