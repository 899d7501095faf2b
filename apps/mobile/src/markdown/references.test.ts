import { listReferences } from './references';

test('finds the links in emphasis, lists, quotations and tables', () => {
  const markdown = [
    '**[One](https://example.com/1)**',
    '- [Two](https://example.com/2)',
    '> [Three](https://example.com/3)',
    '| Source |\n| --- |\n| [Four](https://example.com/4) |',
  ].join('\n\n');

  expect(listReferences(markdown)).toEqual(
    ['One', 'Two', 'Three', 'Four'].map((label, index) => ({
      type: 'link',
      url: `https://example.com/${index + 1}`,
      label,
    }))
  );
});

test('lists a page that is cited twice once', () => {
  expect(listReferences('Roots [p. 3], bark [p. 1] and leaves [p. 3].')).toEqual([
    { type: 'page', page: 3 },
    { type: 'page', page: 1 },
  ]);
});

test('ignores a link in code', () => {
  expect(listReferences('`[One](https://example.com)`')).toEqual([]);
});
