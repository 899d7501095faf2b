import axios from 'axios';
import { useEffect, useState } from 'react';

import { PanelSelect } from './PanelSelect';
import { standInUrl } from './parameters';

const FAULT_CONFIG_URL = `${standInUrl}/fault-config`;
const FAILURE_MODES = ['none', 'error', 'refusal', 'timeout', 'disconnect'];
const DELAYS_MS = ['0', '2000', '10000'];

interface FaultConfig {
  failureMode: string | null;
  delayMs: number;
}

export function ProviderSection() {
  const [config, setConfig] = useState<FaultConfig>({ failureMode: null, delayMs: 0 });

  useEffect(() => {
    axios
      .get<FaultConfig>(FAULT_CONFIG_URL)
      .then(response => setConfig(response.data), console.warn);
  }, []);

  function updateConfig(changes: Partial<FaultConfig>): void {
    const nextConfig = { ...config, ...changes };
    axios.put(FAULT_CONFIG_URL, nextConfig).then(() => setConfig(nextConfig), console.warn);
  }

  return (
    <section>
      <h2>AI provider</h2>
      <PanelSelect
        label="Failure"
        value={config.failureMode ?? 'none'}
        options={FAILURE_MODES}
        onChange={mode => updateConfig({ failureMode: mode === 'none' ? null : mode })}
      />
      <PanelSelect
        label="Delay (ms)"
        value={String(config.delayMs)}
        options={DELAYS_MS}
        onChange={delayMs => updateConfig({ delayMs: Number(delayMs) })}
      />
    </section>
  );
}
