/** Translations by dotted key, such as `common.cancel`. */
export type Catalog = Map<string, string>;

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
// i18next interpolations and the server's `{name}` fields.
const PLACEHOLDER = /\{\{.*?\}\}|\{\w+\}/g;
/** Shorter texts, such as "Video" or "Octavo Pro", are often the same in another language. */
const MIN_COPIED_WORD_COUNT = 3;
const MAX_IDENTICAL_FRACTION = 0.25;
const MIN_KEY_COUNT_FOR_FRACTION = 20;

export function flattenCatalog(value: unknown, prefix = ''): Catalog {
  if (typeof value !== 'object' || value === null) return new Map([[prefix, String(value)]]);
  return new Map(
    Object.entries(value).flatMap(([key, child]) => [
      ...flattenCatalog(child, prefix ? `${prefix}.${key}` : key),
    ])
  );
}

/** Returns the English text for each key that `tag` needs, with that language's plural forms. */
function getExpectedCatalog(english: Catalog, tag: string): Catalog {
  const { pluralCategories } = new Intl.PluralRules(tag).resolvedOptions();
  const expected: Catalog = new Map();
  for (const [key, text] of english) {
    if (!PLURAL_SUFFIX.test(key)) expected.set(key, text);
    if (!key.endsWith('_other')) continue;
    for (const category of pluralCategories) {
      expected.set(key.replace(PLURAL_SUFFIX, `_${category}`), text);
    }
  }
  return expected;
}

function listPlaceholders(key: string, text: string): string {
  // A form such as the Arabic dual expresses its number in the noun.
  const isCountOptional = /_(zero|one|two)$/.test(key);
  return [...new Set(text.match(PLACEHOLDER))]
    .filter(placeholder => !(isCountOptional && placeholder.startsWith('{{count')))
    .sort()
    .join(' ');
}

function findCopiedEnglish(expected: Catalog, translated: Catalog): string[] {
  const identicalEntries = [...expected].filter(([key, text]) => translated.get(key) === text);
  const countWords = (text: string): number =>
    text.replace(PLACEHOLDER, '').match(/\p{L}+/gu)?.length ?? 0;
  const problems = identicalEntries
    .filter(([, text]) => countWords(text) >= MIN_COPIED_WORD_COUNT)
    .map(([key]) => `${key}: English text`);
  const identicalFraction = identicalEntries.length / expected.size;
  if (expected.size >= MIN_KEY_COUNT_FOR_FRACTION && identicalFraction > MAX_IDENTICAL_FRACTION) {
    problems.push(`${identicalEntries.length} of ${expected.size} texts are English`);
  }
  return problems;
}

export function findCatalogProblems(english: Catalog, translated: Catalog, tag: string): string[] {
  const expected = getExpectedCatalog(english, tag);
  const problems = [...translated.keys()]
    .filter(key => !expected.has(key))
    .map(key => `${key}: unexpected key`);
  for (const [key, englishText] of expected) {
    const text = translated.get(key);
    const expectedPlaceholders = listPlaceholders(key, englishText);
    if (text === undefined || (text.trim() === '' && englishText !== '')) {
      problems.push(`${key}: missing`);
    } else if (listPlaceholders(key, text) !== expectedPlaceholders) {
      problems.push(`${key}: expected the placeholders [${expectedPlaceholders}]`);
    }
  }
  return tag === 'en' ? problems : [...problems, ...findCopiedEnglish(expected, translated)];
}

/** A key is used when `source` has it as a string, or has a template literal that can produce it. */
export function findUnusedKeys(english: Catalog, source: string): string[] {
  const templatePrefixes = [...source.matchAll(/`(\w+\.[\w.]*)\$\{/g)].map(match =>
    String(match[1])
  );
  return [...english.keys()].filter(key => {
    const baseKey = key.replace(PLURAL_SUFFIX, '');
    const isQuoted = source.includes(`'${baseKey}'`) || source.includes(`"${baseKey}"`);
    return !isQuoted && !templatePrefixes.some(prefix => baseKey.startsWith(prefix));
  });
}
