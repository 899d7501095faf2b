export interface ScreenReaderService {
  /** Calls `listener` with the current state and each change. Returns the unsubscribe function. */
  subscribe(listener: (isEnabled: boolean) => void): () => void;
}
