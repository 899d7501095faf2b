import { normalizeCode } from './signInInput';

test.each([
  '123 456',
  '١٢٣٤٥٦',
  '۱۲۳۴۵۶',
  '१२३४५६',
  '１２３４５６',
  'Code: 123456. Valid for 10 minutes',
])('reads "%s" as 123456', text => {
  expect(normalizeCode(text)).toBe('123456');
});
