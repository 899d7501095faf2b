// Loads the module as Hermes does, without a native `Intl.PluralRules`.
delete Intl.PluralRules;
jest.resetModules();
const { activateLanguage, i18n } = jest.requireActual('./instance');

test('loads only English at start-up', () => {
  expect(Object.keys(i18n.store.data)).toEqual(['en']);
});

test.each([
  ['pl', 5, 'many'],
  ['ar', 2, 'two'],
  ['pt-BR', 0, 'one'],
  ['zh-Hant', 1, 'other'],
  ['fil', 2, 'one'],
  ['nb', 1, 'one'],
])('in %s the count %d selects the plural form "%s"', async (tag, count, expectedForm) => {
  await activateLanguage(tag);
  const forms = ['one', 'two', 'many', 'other'].map(form => [`sample_${form}`, form]);
  i18n.addResources(tag, 'translation', Object.fromEntries(forms));

  expect(i18n.t('sample', { count })).toBe(expectedForm);
});
