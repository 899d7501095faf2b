import { findCatalogProblems, findUnusedKeys, flattenCatalog } from './translationRules';

function findProblems(english, translated, tag = 'de') {
  return findCatalogProblems(flattenCatalog(english), flattenCatalog(translated), tag);
}

test('reports a missing key and an unexpected key', () => {
  expect(findProblems({ common: { save: 'Save' } }, { common: { safe: 'Sichern' } })).toEqual([
    'common.safe: unexpected key',
    'common.save: missing',
  ]);
});

test('reports a changed placeholder', () => {
  expect(findProblems({ resets: 'Resets {{time}}' }, { resets: 'Neu um {{zeit}}' })).toEqual([
    'resets: expected the placeholders [{{time}}]',
  ]);
});

test('requires each plural form of the language', () => {
  const english = { pages_one: '{{count}} page', pages_other: '{{count}} pages' };
  const polish = { pages_one: '{{count}} strona', pages_other: '{{count}} strony' };

  expect(findProblems(english, polish, 'pl').sort()).toEqual([
    'pages_few: missing',
    'pages_many: missing',
  ]);
});

test('reports a copied sentence but not a shared word', () => {
  const english = { video: 'Video', sendCode: 'Send me a code' };

  expect(findProblems(english, english)).toEqual(['sendCode: English text']);
});

test('reports a key that no string or template literal names', () => {
  const english = flattenCatalog({ errors: { offline: '' }, common: { save: '', undo: '' } });

  expect(findUnusedKeys(english, "t('common.save'); t(`errors.${code}`)")).toEqual(['common.undo']);
});
