import { DEFAULT_LANGUAGE, findLanguage, type LanguageTag } from './languages';

/** Deprecated codes that Android still reports, and languages served by one close variant. */
const LANGUAGE_ALIASES: Partial<Record<string, LanguageTag>> = {
  in: 'id',
  iw: 'he',
  nn: 'nb',
  no: 'nb',
  pt: 'pt-BR',
  tl: 'fil',
};

const TRADITIONAL_CHINESE_SUBTAGS = ['hant', 'hk', 'mo', 'tw'];

function matchLanguage(deviceTag: string): LanguageTag | undefined {
  const [languageCode = '', ...subtags] = deviceTag.toLowerCase().split(/[-_]/);
  if (languageCode === 'zh') {
    // The script subtag precedes the region, so zh-Hans-HK is simplified.
    return TRADITIONAL_CHINESE_SUBTAGS.includes(subtags[0] ?? '') ? 'zh-Hant' : 'zh-Hans';
  }
  return LANGUAGE_ALIASES[languageCode] ?? findLanguage(languageCode)?.tag;
}

/** Returns the first supported language of `deviceTags`, which are in order of preference. */
export function resolveLanguage(deviceTags: readonly string[]): LanguageTag {
  return deviceTags.map(matchLanguage).find(tag => tag !== undefined) ?? DEFAULT_LANGUAGE;
}
