import { Easing, type WithTimingConfig } from 'react-native-reanimated';

import { durationsMs } from './tokens';

const easing = Easing.out(Easing.cubic);

/** For `withTiming`, which skips to the end value under Reduce Motion. */
export const timings = {
  fast: { duration: durationsMs.fast, easing },
  normal: { duration: durationsMs.normal, easing },
  slow: { duration: durationsMs.slow, easing },
} satisfies Record<keyof typeof durationsMs, WithTimingConfig>;
