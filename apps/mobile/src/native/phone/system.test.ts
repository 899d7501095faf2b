import NetInfo from '@react-native-community/netinfo';
import { I18nManager, Linking } from 'react-native';

import { createNetwork, links, localization } from './system';

jest.mock('@react-native-clipboard/clipboard', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));
jest.mock('expo', () => ({}));
jest.mock('react-native-bootsplash', () => ({}));
jest.mock('react-native-haptic-feedback', () => ({}));
jest.mock('react-native-localize', () => ({}));

it.each([
  [null, true],
  [false, false],
])('reports the connection state %s as %s', (isConnected, expectedValue) => {
  const listener = jest.fn();
  createNetwork().subscribe(listener);

  (NetInfo.addEventListener as jest.Mock).mock.lastCall[0]({ isConnected });

  expect(listener).toHaveBeenCalledWith(expectedValue);
});

it('reports a URL that no app handles', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('no activity'));

  expect(await links.openUrl('mailto:a@example.com')).toBe(false);
});

it('keeps a left-to-right language left-to-right on a right-to-left device', () => {
  const allowRtl = jest.spyOn(I18nManager, 'allowRTL');

  localization.setLayoutDirection('ltr');

  expect(allowRtl).toHaveBeenCalledWith(false);
});
