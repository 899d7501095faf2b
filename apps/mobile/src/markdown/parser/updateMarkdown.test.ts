import fc from 'fast-check';

import { getBlockText } from '../plainText';
import { EMPTY_MARKDOWN, parseMarkdown, updateMarkdown } from './parseMarkdown';

const FRAGMENTS = [
  ...['\n- item', '\n- item', '\n1. item', '\n  - nested', '\n\n- loose'],
  ...['\n', '\n\n', '\n\n', '\r\n', '  ', '    ', '\t', 'word', 'two words', '注意：', '😀'],
  ...['# ', '- ', '1. ', '2. ', '> ', '- [x] ', '---', '===', '```', '````', '~~~', '<!--', '-->'],
  ...['| a | b |\n', '|---|---|\n', '*', '**', '`', '~~', '$', '$$', '\\[', '\\]', '&amp;'],
  ...['[ref]', '[ref]: https://example.com', '[a](https://example.com)', '[p. 3]', '<div>'],
  ...['\n```js\none\ntwo\n', '\n  ~~~\n  one\n\ttwo\n', '\n```\n', '\n$$\n', 'line\n'],
  ...['\n| a | b |\n|---|---|\n| 1 | 2 |\n| 3 |\n', 'a|b\n-|-\n1\n2\n'],
];

function getStreamingText(markdown) {
  return updateMarkdown(EMPTY_MARKDOWN, markdown, true)
    .blocks.map(block => getBlockText(block))
    .join('\n');
}

test('streamed Markdown equals the whole text parsed once, for any split', () => {
  const texts = fc
    .array(fc.constantFrom(...FRAGMENTS), { maxLength: 60, size: 'max' })
    .map(fragments => fragments.join(''));
  const chunkLengths = fc.array(fc.integer({ min: 1, max: 12 }), { minLength: 1 });

  const property = fc.property(texts, chunkLengths, (text, lengths) => {
    let parsed = EMPTY_MARKDOWN;
    for (let end = 0, index = 0; end < text.length; index += 1) {
      end += lengths[index % lengths.length];
      parsed = updateMarkdown(parsed, text.slice(0, end), true);
    }
    expect(updateMarkdown(parsed, text, false).blocks).toEqual(parseMarkdown(text));
  });

  fc.assert(property, { seed: 8, numRuns: 250 });
});

test('a block is finished once the first line of the next block is complete', () => {
  expect(updateMarkdown(EMPTY_MARKDOWN, 'One\n\nTwo\n', true).finishedPart.source).toBe('One\n\n');
});

test('a list item is finished once the first line of the next item is complete', () => {
  expect(updateMarkdown(EMPTY_MARKDOWN, '- one\n- two\n', true).finishedPart.source).toBe(
    '- one\n'
  );
});

test('a code line is finished once the next line is complete', () => {
  const { finishedPart } = updateMarkdown(EMPTY_MARKDOWN, 'Run:\n```sh\none\ntwo\n', true);

  expect(finishedPart.source).toBe('Run:\n```sh\none\n');
});

test('a table row is finished once the next row is complete', () => {
  const { finishedPart } = updateMarkdown(EMPTY_MARKDOWN, '|a|\n|-|\n|1|\n|2|\n', true);

  expect(finishedPart.source).toBe('|a|\n|-|\n|1|\n');
});

test.each([
  ['a fence inside a formula', '$$\n```\none\ntwo\n', '$$'],
  ['a table header that alone starts a list', 'Text\n2. a|b\n-|-\n1\n2\n', '3'],
  ['blank lines in code', '```\n\none\n\n\ntwo\n', '\n```'],
])('%s streams to the same blocks', (_name, start, end) => {
  const parsed = updateMarkdown(EMPTY_MARKDOWN, start, true);

  expect(updateMarkdown(parsed, start + end, false).blocks).toEqual(parseMarkdown(start + end));
});

test('unchanged items of an open list keep their identity', () => {
  const before = updateMarkdown(EMPTY_MARKDOWN, '- one\n- tw', true);
  const after = updateMarkdown(before, '- one\n- two', true);

  expect(after.openBlocks[0].items[0]).toBe(before.openBlocks[0].items[0]);
});

test('a replaced text discards the finished blocks', () => {
  const before = updateMarkdown(EMPTY_MARKDOWN, 'One\n\nTwo\n', true);

  expect(updateMarkdown(before, 'Three', false).blocks).toEqual(parseMarkdown('Three'));
});

test.each([
  '## Title\n\nSome **bold**, *italic*, ***both*** and ~~old~~ text: **a**:**b**.',
  '正文**注意：**正文',
  'Call `run()` or (`stop()`) now\n\n```python\nx = 1\n```\n\nDone',
  '- **One**: a\n  - two\n- [x] three\n\n1. `four`',
  'Table:\n\n| a | b |\n| --- | --- |\n| **1** | 2 |\n',
  '```js\none\n\ntwo\nthree\n```\n\n| a |\n| - |\n| 1 |\n| **2** |\n| 3 |\n\nDone',
  'So $x^2$ and \\(y\\):\n\n$$\nz\n$$\n\n\\[w\\] done',
  'See [the docs](https://example.com) now',
])('no prefix of %j shows a marker', markdown => {
  const prefixes = Array.from(markdown, (_, index) => markdown.slice(0, index + 1));

  const visibleTexts = prefixes.map(getStreamingText);

  expect(visibleTexts.filter(text => /[*`#~|$\\[\]]/.test(text))).toEqual([]);
});

test('a price is shown while its line is streaming', () => {
  expect(getStreamingText('It costs $3 or')).toBe('It costs $3 or');
});

test('markers in an open code block are left alone', () => {
  expect(getStreamingText('````\n```\na ** $b')).toBe('```\na ** $b');
});
