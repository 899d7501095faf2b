import { createFormatters } from './formatters';
import { i18n } from './instance';

const english = createFormatters('en', i18n.t);

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 10, 12) }));
afterEach(() => jest.useRealTimers());

test.each([
  [0, '0:00'],
  [161.9, '2:41'],
  [3725, '1:02:05'],
])('formats a duration of %d seconds as %s', (durationSec, expected) => {
  expect(english.formatDuration(durationSec)).toBe(expected);
});

test("pads a duration with the locale's own zero", () => {
  expect(createFormatters('fa', i18n.t).formatDuration(65)).toBe('۱:۰۵');
});

test.each([
  [1500, '2 KB'],
  [1.5 * 1024 * 1024, '1.5 MB'],
])('formats a size of %d bytes as %s', (sizeBytes, expected) => {
  expect(english.formatFileSize(sizeBytes)).toBe(expected);
});

test.each([
  [new Date(2027, 0, 10, 9, 12), /^9:12\sAM$/],
  [new Date(2027, 0, 9, 23, 59), /^Sat$/],
  [new Date(2027, 0, 3), /^Jan 3$/],
  [new Date(2026, 11, 24), /^Dec 24, 2026$/],
])('formats %s relative to today', (date, expected) => {
  expect(english.formatRelativeDate(date)).toMatch(expected);
});
