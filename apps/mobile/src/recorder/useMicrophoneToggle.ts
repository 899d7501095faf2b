import { usePermission } from '../device';
import {
  microphoneToggled,
  selectIsMicrophoneRequested,
  useAppDispatch,
  useAppSelector,
} from '../state';

interface MicrophoneToggle {
  isEnabled: boolean;
  /** The user wants the microphone, but its permission was refused. */
  isPermissionMissing: boolean;
  setEnabled(isEnabled: boolean): void;
  /** Resolves to false when the toggle is on and the permission is refused. */
  ensureAccess(): Promise<boolean>;
}

export function useMicrophoneToggle(): MicrophoneToggle {
  const permission = usePermission('microphone');
  const dispatch = useAppDispatch();
  const isRequested = useAppSelector(selectIsMicrophoneRequested);
  const isEnabled = isRequested && !permission.isRefused;
  return {
    isEnabled,
    isPermissionMissing: isRequested && permission.isRefused,
    setEnabled(nextIsEnabled) {
      dispatch(microphoneToggled(nextIsEnabled));
      if (nextIsEnabled) void permission.request();
    },
    ensureAccess: async () => !isEnabled || permission.request(),
  };
}
