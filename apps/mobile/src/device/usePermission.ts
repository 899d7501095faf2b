import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import {
  isPermissionGranted,
  useServices,
  type PermissionName,
  type PermissionStatus,
} from '../native';

interface Permission {
  status: PermissionStatus;
  /** The user has refused, or the device lacks the feature. */
  isRefused: boolean;
  /** Prompts if the system still allows it, and resolves to true when access is granted. */
  request(): Promise<boolean>;
}

function isRefusal(status: PermissionStatus): boolean {
  return status !== 'undetermined' && !isPermissionGranted(status);
}

export function usePermission(name: PermissionName): Permission {
  const { permissions } = useServices();
  const [status, setStatus] = useState<PermissionStatus>('undetermined');

  useEffect(() => {
    async function refreshStatus() {
      const checkedStatus = await permissions.check(name);
      // Android reports a refusal as `undetermined`, which must not erase the answer just given.
      setStatus(previousStatus =>
        checkedStatus === 'undetermined' && isRefusal(previousStatus)
          ? previousStatus
          : checkedStatus
      );
    }
    void refreshStatus();
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') void refreshStatus();
    });
    return () => subscription.remove();
  }, [name, permissions]);

  const request = useCallback(async () => {
    const answer = await permissions.request(name);
    setStatus(answer);
    return isPermissionGranted(answer);
  }, [name, permissions]);

  return { status, isRefused: isRefusal(status), request };
}
