export interface Language {
  /** BCP 47 tag; also the name of the file in `locales/`. */
  tag: LanguageTag;
  nativeName: string;
  englishName: string;
}

export const LANGUAGES = [
  { tag: 'en', nativeName: 'English', englishName: 'English' },
  { tag: 'es', nativeName: 'Español', englishName: 'Spanish' },
  { tag: 'pt-BR', nativeName: 'Português (Brasil)', englishName: 'Portuguese' },
  { tag: 'fr', nativeName: 'Français', englishName: 'French' },
  { tag: 'de', nativeName: 'Deutsch', englishName: 'German' },
  { tag: 'it', nativeName: 'Italiano', englishName: 'Italian' },
  { tag: 'nl', nativeName: 'Nederlands', englishName: 'Dutch' },
  { tag: 'pl', nativeName: 'Polski', englishName: 'Polish' },
  { tag: 'ru', nativeName: 'Русский', englishName: 'Russian' },
  { tag: 'uk', nativeName: 'Українська', englishName: 'Ukrainian' },
  { tag: 'tr', nativeName: 'Türkçe', englishName: 'Turkish' },
  { tag: 'ar', nativeName: 'العربية', englishName: 'Arabic' },
  { tag: 'he', nativeName: 'עברית', englishName: 'Hebrew' },
  { tag: 'fa', nativeName: 'فارسی', englishName: 'Persian' },
  { tag: 'ur', nativeName: 'اردو', englishName: 'Urdu' },
  { tag: 'hi', nativeName: 'हिन्दी', englishName: 'Hindi' },
  { tag: 'bn', nativeName: 'বাংলা', englishName: 'Bengali' },
  { tag: 'ta', nativeName: 'தமிழ்', englishName: 'Tamil' },
  { tag: 'te', nativeName: 'తెలుగు', englishName: 'Telugu' },
  { tag: 'mr', nativeName: 'मराठी', englishName: 'Marathi' },
  { tag: 'id', nativeName: 'Bahasa Indonesia', englishName: 'Indonesian' },
  { tag: 'ms', nativeName: 'Bahasa Melayu', englishName: 'Malay' },
  { tag: 'vi', nativeName: 'Tiếng Việt', englishName: 'Vietnamese' },
  { tag: 'th', nativeName: 'ไทย', englishName: 'Thai' },
  { tag: 'fil', nativeName: 'Filipino', englishName: 'Filipino' },
  { tag: 'zh-Hans', nativeName: '简体中文', englishName: 'Chinese (Simplified)' },
  { tag: 'zh-Hant', nativeName: '繁體中文', englishName: 'Chinese (Traditional)' },
  { tag: 'ja', nativeName: '日本語', englishName: 'Japanese' },
  { tag: 'ko', nativeName: '한국어', englishName: 'Korean' },
  { tag: 'sv', nativeName: 'Svenska', englishName: 'Swedish' },
  { tag: 'da', nativeName: 'Dansk', englishName: 'Danish' },
  { tag: 'nb', nativeName: 'Norsk bokmål', englishName: 'Norwegian' },
  { tag: 'fi', nativeName: 'Suomi', englishName: 'Finnish' },
  { tag: 'cs', nativeName: 'Čeština', englishName: 'Czech' },
  { tag: 'sk', nativeName: 'Slovenčina', englishName: 'Slovak' },
  { tag: 'ro', nativeName: 'Română', englishName: 'Romanian' },
  { tag: 'hu', nativeName: 'Magyar', englishName: 'Hungarian' },
  { tag: 'el', nativeName: 'Ελληνικά', englishName: 'Greek' },
  { tag: 'sw', nativeName: 'Kiswahili', englishName: 'Swahili' },
  { tag: 'ca', nativeName: 'Català', englishName: 'Catalan' },
] as const;

export type LanguageTag = (typeof LANGUAGES)[number]['tag'];

export const DEFAULT_LANGUAGE: LanguageTag = 'en';

const RIGHT_TO_LEFT_TAGS: readonly string[] = ['ar', 'fa', 'he', 'ur'];

export function findLanguage(tag: string): Language | undefined {
  return LANGUAGES.find(language => language.tag === tag);
}

export function isRightToLeft(tag: string): boolean {
  return RIGHT_TO_LEFT_TAGS.includes(tag);
}
