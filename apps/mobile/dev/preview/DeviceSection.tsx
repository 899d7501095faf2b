import { useSyncExternalStore } from 'react';

import { getControls, subscribeToControls, updateControls } from '../browser/controls';
import { PanelSelect } from './PanelSelect';

const SWITCHES = [
  ['isOffline', 'Offline'],
  ['isStorageFull', 'Storage full'],
] as const;

const PERMISSION_ANSWERS = ['granted', 'denied', 'blocked'];

const SELECTS = [
  ['microphone', 'Microphone', PERMISSION_ANSWERS],
  ['camera', 'Camera', PERMISSION_ANSWERS],
  ['gallery', 'Gallery', PERMISSION_ANSWERS],
  ['notifications', 'Notifications', PERMISSION_ANSWERS],
  ['captureConsent', 'Screen capture', ['accept', 'decline']],
  [
    'billingOutcome',
    'Billing',
    ['success', 'cancel', 'failure', 'pending', 'unavailable', 'nothingToRestore'],
  ],
] as const;

export function DeviceSection() {
  const controls = useSyncExternalStore(subscribeToControls, getControls);
  return (
    <section>
      <h2>Device</h2>
      {SWITCHES.map(([name, label]) => (
        <label key={name}>
          {label}
          <input
            type="checkbox"
            checked={controls[name]}
            onChange={event => updateControls({ [name]: event.target.checked })}
          />
        </label>
      ))}
      {SELECTS.map(([name, label, options]) => (
        <PanelSelect<string>
          key={name}
          label={label}
          value={controls[name]}
          options={options}
          onChange={value => updateControls({ [name]: value })}
        />
      ))}
    </section>
  );
}
