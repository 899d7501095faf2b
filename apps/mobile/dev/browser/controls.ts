import { createEmitter, type PermissionName, type Unsubscribe } from '../../src/native';
import type { BillingOutcome } from '../fakeBilling';

export type PermissionAnswer = 'granted' | 'denied' | 'blocked';

/** How the simulated device behaves. The dev panel and the end-to-end tests change it. */
export interface Controls extends Record<PermissionName, PermissionAnswer> {
  isOffline: boolean;
  isStorageFull: boolean;
  captureConsent: 'accept' | 'decline';
  billingOutcome: BillingOutcome;
}

const STORAGE_KEY = 'octavo.dev.controls';

const DEFAULT_CONTROLS: Controls = {
  isOffline: false,
  isStorageFull: false,
  microphone: 'granted',
  camera: 'granted',
  gallery: 'granted',
  notifications: 'granted',
  captureConsent: 'accept',
  billingOutcome: 'success',
};

function loadControls(): Controls {
  const storedControls = JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}') as Partial<Controls>;
  return { ...DEFAULT_CONTROLS, ...storedControls };
}

const changes = createEmitter<Controls>();
let controls = loadControls();

function reloadControls(): void {
  controls = loadControls();
  changes.emit(controls);
}

// The browser sends this event to every frame and tab except the one that wrote the value.
window.addEventListener('storage', event => {
  if (event.key === STORAGE_KEY) reloadControls();
});

export function getControls(): Controls {
  return controls;
}

export function updateControls(update: Partial<Controls>): void {
  localStorage.setItem(STORAGE_KEY, JSON.stringify({ ...controls, ...update }));
  reloadControls();
}

export function subscribeToControls(listener: (controls: Controls) => void): Unsubscribe {
  return changes.subscribe(listener);
}
