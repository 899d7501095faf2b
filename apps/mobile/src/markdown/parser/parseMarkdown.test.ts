import { convertToPlainText } from '../plainText';
import { parseMarkdown } from './parseMarkdown';

function parseInline(markdown) {
  return parseMarkdown(markdown)[0].children;
}

function createText(text) {
  return { type: 'text', text };
}

describe('inline syntax', () => {
  test.each(['$3 or $8', '$3-$8', '$HOME/$USER', '10~20 and 30~40', '2 * 3 * 4', '&#87654321;'])(
    '%s stays text',
    markdown => {
      expect(parseInline(markdown)).toEqual([createText(markdown)]);
    }
  );

  test.each([
    ['**注意：**正文', '注意：'],
    ['これは**「重要」**です', '「重要」'],
    ['**50%**입니다', '50%'],
  ])('%s is bold', (markdown, expectedText) => {
    const expectedNode = { type: 'strong', children: [createText(expectedText)] };
    expect(parseInline(markdown)).toContainEqual(expectedNode);
  });

  test('asterisks in a code span do not end the bold text around it', () => {
    expect(convertToPlainText('**Use `**kwargs` here**')).toBe('Use **kwargs here');
  });

  test('two tildes strike text through', () => {
    expect(parseInline('~~old~~')[0].type).toBe('strikethrough');
  });

  test.each(['$a_1 * b_1$', '\\(a_1 * b_1\\)'])('%s is inline maths', markdown => {
    expect(parseInline(`So ${markdown}.`)[1]).toMatchObject({ tex: 'a_1 * b_1', isDisplay: false });
  });

  test('character references are decoded once', () => {
    expect(convertToPlainText('&amp; &copy; &#38;amp; `&amp;`')).toBe('& © &amp; &amp;');
  });

  test('raw HTML stays text', () => {
    const html = '<script>alert(1)</script>\n\na<br>b <b>c</b>';
    expect(convertToPlainText(html)).toBe(html);
  });

  test.each(['https://example.com', 'http://example.com', 'mailto:a@example.com'])(
    '%s is a link',
    url => {
      expect(parseInline(`[label](${url})`)[0]).toMatchObject({ type: 'link', url });
    }
  );

  test.each(['javascript:alert(1)', 'tel:123', 'file:///notes', '/relative'])(
    'a link to %s keeps only its label',
    url => {
      expect(parseInline(`[label](${url})`)).toEqual([createText('label')]);
    }
  );

  test('an image becomes a link', () => {
    expect(parseInline('![chart](https://example.com/a.png)')).toEqual([
      { type: 'link', url: 'https://example.com/a.png', children: [createText('chart')] },
    ]);
  });

  test.each([
    ['[p. 12]', { type: 'page', page: 12 }],
    ['[12:04]', { type: 'time', startSec: 724 }],
    ['[1:00:00]', { type: 'time', startSec: 3600 }],
  ])('%s is a citation', (source, citation) => {
    expect(parseInline(source)).toEqual([{ type: 'citation', citation, source }]);
  });
});

describe('block syntax', () => {
  test('\\[x^2\\] is display maths', () => {
    expect(parseMarkdown('\\[x^2\\]')).toMatchObject([{ type: 'math', tex: 'x^2' }]);
  });

  test('lines of a formula are not parsed as a heading or a list', () => {
    expect(parseMarkdown('Then:\n$$\na\n=\nb\n- c\n$$')[1].tex).toBe('a\n=\nb\n- c');
  });

  test('a fence inside a longer fence stays code', () => {
    expect(parseMarkdown('````md\n```js\n1\n```\n````')).toEqual([
      { type: 'codeBlock', language: 'md', code: '```js\n1\n```' },
    ]);
  });

  test('<br> breaks the line in a table cell', () => {
    expect(convertToPlainText('| a<br>b |\n| - |')).toBe('a\nb');
  });

  test.each([
    [64, 'table'],
    [65, 'text'],
  ])('a table with %i columns is parsed as %s', (columnCount, expectedType) => {
    const markdown = `${'|a'.repeat(columnCount)}|\n${'|-'.repeat(columnCount)}|\nrow`;
    expect(parseMarkdown(markdown).map(block => block.type)).toEqual([expectedType]);
  });

  test('task items carry their state', () => {
    const { items } = parseMarkdown('- [x] a\n- [ ] b\n- c')[0];
    expect(items.map(item => item.isChecked)).toEqual([true, false, null]);
  });

  test('a footnote is not hidden as a link definition', () => {
    expect(convertToPlainText('[^1]: Ibid.')).toBe('[^1]: Ibid.');
  });

  test.each([
    ['quotes', `${'> '.repeat(5000)}content`],
    ['lists', `${'- '.repeat(5000)}content`],
    ['emphasis', `${'*a **b '.repeat(500)}content${' b** a*'.repeat(500)}`],
  ])('deeply nested %s keep their text', (_name, markdown) => {
    expect(convertToPlainText(markdown)).toContain('content');
  });
});
