export interface Canceled {
  status: 'canceled';
}

export interface Failed {
  status: 'failed';
}

export interface StorageFull {
  status: 'storageFull';
}

/** The outcome of a system dialog that returns no data. */
export type DialogOutcome = 'completed' | 'canceled' | 'failed';

export type Unsubscribe = () => void;
