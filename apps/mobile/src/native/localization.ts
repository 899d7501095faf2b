export type LayoutDirection = 'ltr' | 'rtl';

export interface LocalizationService {
  /** BCP 47 tags, most preferred first. */
  getDeviceLanguageTags(): string[];
  getLayoutDirection(): LayoutDirection;
  /** Takes effect after `restart`. */
  setLayoutDirection(direction: LayoutDirection): void;
  restart(): Promise<void>;
}
