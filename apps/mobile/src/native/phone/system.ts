import Clipboard from '@react-native-clipboard/clipboard';
import NetInfo from '@react-native-community/netinfo';
import { reloadAppAsync } from 'expo';
import { AccessibilityInfo, I18nManager, Linking } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { trigger } from 'react-native-haptic-feedback';
import { getLocales } from 'react-native-localize';

import type { ClipboardService } from '../clipboard';
import type { HapticsService } from '../haptics';
import type { LinkService } from '../links';
import type { LocalizationService } from '../localization';
import type { NetworkService } from '../network';
import type { ScreenReaderService } from '../screenReader';
import type { SplashService } from '../splash';

const HAPTIC_TYPES = {
  selection: 'selection',
  impact: 'impactLight',
  success: 'notificationSuccess',
  error: 'notificationError',
} as const;

export const clipboard: ClipboardService = { copyText: text => Clipboard.setString(text) };

export const haptics: HapticsService = { trigger: feedback => trigger(HAPTIC_TYPES[feedback]) };

export const splash: SplashService = { hide: () => BootSplash.hide({ fade: true }) };

export const links: LinkService = {
  openUrl: url =>
    Linking.openURL(url).then(
      () => true,
      () => false
    ),
};

export const localization: LocalizationService = {
  getDeviceLanguageTags: () => getLocales().map(locale => locale.languageTag),
  getLayoutDirection: () => (I18nManager.isRTL ? 'rtl' : 'ltr'),
  setLayoutDirection(direction) {
    // Without `allowRTL(false)`, a right-to-left device language overrides a left-to-right choice.
    I18nManager.allowRTL(direction === 'rtl');
    I18nManager.forceRTL(direction === 'rtl');
  },
  restart: () => reloadAppAsync(),
};

export const screenReader: ScreenReaderService = {
  subscribe(listener) {
    void AccessibilityInfo.isScreenReaderEnabled().then(listener);
    const subscription = AccessibilityInfo.addEventListener('screenReaderChanged', listener);
    return () => subscription.remove();
  },
};

export function createNetwork(): NetworkService {
  // NetInfo's reachability probe contacts Google; the app's own requests already reveal an outage.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // `isConnected` is null until the first reading.
    subscribe: listener => NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
