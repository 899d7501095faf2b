// Usage: npm run check:translations [-- <language tag>...]
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { findLanguage, LANGUAGES } from '../src/i18n/languages';
import {
  type Catalog,
  findCatalogProblems,
  findUnusedKeys,
  flattenCatalog,
} from './translationRules';

const APP_LOCALE_DIRECTORY = 'src/i18n/locales';
const CATALOG_ROOTS = ['src', '../server/octavo'];
/** `generateIosStrings.ts` copies these keys into the Xcode project. */
const NATIVE_KEY_PREFIX = 'iosPermissions.';
const MAX_PRINTED_PROBLEMS_PER_FILE = 25;

function listFiles(directory: string, pattern: RegExp): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .map(file => path.join(directory, file))
    .filter(file => pattern.test(file));
}

function readCatalog(directory: string, tag: string): Catalog {
  const file = path.join(directory, `${tag}.json`);
  return flattenCatalog(existsSync(file) ? JSON.parse(readFileSync(file, 'utf8')) : {});
}

function reportProblems(subject: string, problems: string[]): void {
  if (problems.length === 0) return;
  process.exitCode = 1;
  console.error(`${subject}: ${problems.length} problem(s)`);
  problems.slice(0, MAX_PRINTED_PROBLEMS_PER_FILE).forEach(line => console.error(`  ${line}`));
}

function checkCatalogs(tags: string[]): void {
  const englishFiles = CATALOG_ROOTS.flatMap(root => listFiles(root, /locales\/en\.json$/));
  for (const directory of englishFiles.map(file => path.dirname(file))) {
    const english = readCatalog(directory, 'en');
    for (const tag of tags) {
      const problems = findCatalogProblems(english, readCatalog(directory, tag), tag);
      reportProblems(`${directory}/${tag}.json`, problems);
    }
  }
}

function checkKeyUsage(): void {
  const source = listFiles('src', /(?<!\.test)\.tsx?$/)
    .map(file => readFileSync(file, 'utf8'))
    .join('\n');
  const unusedKeys = findUnusedKeys(readCatalog(APP_LOCALE_DIRECTORY, 'en'), source);
  reportProblems(
    'Unused keys',
    unusedKeys.filter(key => !key.startsWith(NATIVE_KEY_PREFIX))
  );
}

const requestedTags = process.argv.slice(2);
const tags = requestedTags.length > 0 ? requestedTags : LANGUAGES.map(({ tag }) => tag);

reportProblems(
  'Unknown language tags',
  tags.filter(tag => !findLanguage(tag))
);
checkCatalogs(tags.filter(tag => findLanguage(tag)));
if (tags.includes('en')) checkKeyUsage();
if (!process.exitCode) console.log(`Translations are complete for ${tags.length} language(s).`);
