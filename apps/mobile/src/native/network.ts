import type { Unsubscribe } from './results';

export interface NetworkService {
  /** Calls `listener` with the current state, and again on every change. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}
