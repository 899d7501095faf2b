/**
 * Writes the `iosPermissions` strings of every language into the Xcode string catalog.
 * With --check, fails if the catalog is out of date.
 */
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const LOCALE_DIRECTORY = path.resolve(__dirname, '../src/i18n/locales');
const CATALOG_PATH = path.resolve(__dirname, '../ios/Octavo/InfoPlist.xcstrings');

const STRING_NAMES_BY_PLIST_KEY = {
  NSCameraUsageDescription: 'camera',
  NSMicrophoneUsageDescription: 'microphone',
  NSPhotoLibraryAddUsageDescription: 'gallery',
  NSPhotoLibraryUsageDescription: 'photos',
};

interface Translations {
  iosPermissions?: Record<string, string>;
}

function buildCatalogEntry(stringName: string) {
  const localizations: Record<string, object> = {};
  for (const fileName of readdirSync(LOCALE_DIRECTORY).sort()) {
    const translations: Translations = JSON.parse(
      readFileSync(path.join(LOCALE_DIRECTORY, fileName), 'utf8')
    );
    const value = translations.iosPermissions?.[stringName];
    if (value)
      localizations[path.parse(fileName).name] = { stringUnit: { state: 'translated', value } };
  }
  return { extractionState: 'manual', localizations };
}

const strings = Object.fromEntries(
  Object.entries(STRING_NAMES_BY_PLIST_KEY).map(([key, name]) => [key, buildCatalogEntry(name)])
);
const catalog = `${JSON.stringify({ sourceLanguage: 'en', strings, version: '1.0' }, null, 2)}\n`;

if (!process.argv.includes('--check')) {
  writeFileSync(CATALOG_PATH, catalog);
} else if (readFileSync(CATALOG_PATH, 'utf8') !== catalog) {
  throw new Error(`${CATALOG_PATH} is out of date; run generate:ios-strings`);
}
