export type HapticFeedback = 'selection' | 'impact' | 'success' | 'error';

export interface HapticsService {
  trigger(feedback: HapticFeedback): void;
}
