import { resolveLanguage } from './resolveLanguage';

test.each([
  ['zh-TW', 'zh-Hant'],
  ['zh-HK', 'zh-Hant'],
  ['zh-Hans-HK', 'zh-Hans'],
  ['zh', 'zh-Hans'],
  ['pt-PT', 'pt-BR'],
  ['no', 'nb'],
  ['iw', 'he'],
  ['in_ID', 'id'],
  ['es-419', 'es'],
  ['xx', 'en'],
])('resolves the device tag %s to %s', (deviceTag, expectedTag) => {
  expect(resolveLanguage([deviceTag])).toBe(expectedTag);
});

test('skips unsupported device languages', () => {
  expect(resolveLanguage(['is-IS', 'da-DK', 'en-US'])).toBe('da');
});
