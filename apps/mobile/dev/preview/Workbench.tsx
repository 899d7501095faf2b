import { useEffect, useState } from 'react';

import { fetchTestToken, type TestAccount } from '../testLogins';
import { DeviceSection } from './DeviceSection';
import { InboxSection } from './InboxSection';
import { PanelSelect } from './PanelSelect';
import { apiUrl, buildPreviewUrl, textScale } from './parameters';
import { ProviderSection } from './ProviderSection';

const TEXT_SCALES = ['1', '1.3', '1.5', '2', '3'];

/** The phone frame and the dev panel. The iframe keeps sheets and dialogs inside the frame. */
export function Workbench() {
  const [launch, setLaunch] = useState({ url: location.href, count: 0 });
  const [hasLoginFailed, setHasLoginFailed] = useState(false);

  // The frame has received the launch parameters; a reload must not apply them again.
  useEffect(() => history.replaceState(null, '', buildPreviewUrl()), []);

  function launchApp(parameters?: Record<string, string>): void {
    setHasLoginFailed(false);
    setLaunch(({ count }) => ({ url: buildPreviewUrl(parameters), count: count + 1 }));
  }

  function signIn(account: TestAccount): void {
    fetchTestToken(apiUrl, account).then(
      token => launchApp({ token }),
      () => setHasLoginFailed(true)
    );
  }

  return (
    <main className="workbench">
      <div className="phone">
        <iframe
          key={launch.count}
          title="Octavo"
          src={launch.url}
          allow="microphone; display-capture; clipboard-write; autoplay"
        />
      </div>
      <div className="panel">
        <section>
          <h2>Test logins</h2>
          <div className="row">
            <button onClick={() => signIn('free')}>Free, empty</button>
            <button onClick={() => signIn('pro')}>Pro, seeded</button>
          </div>
          {hasLoginFailed && <p role="alert">The API at {apiUrl} did not sign in.</p>}
          <button onClick={() => launchApp()}>Restart the app</button>
          <PanelSelect
            label="Text scale"
            value={String(textScale)}
            options={TEXT_SCALES}
            onChange={value => location.assign(buildPreviewUrl({ textScale: value }))}
          />
        </section>
        <InboxSection />
        <DeviceSection />
        <ProviderSection />
      </div>
    </main>
  );
}
