import { useEffect } from 'react';

import { selectIsOffline } from './connectivitySlice';
import { useAppDispatch, useAppSelector } from './hooks';
import { revokePendingTokens } from './revocation';
import { selectIsSignedIn } from './sessionSlice';
import { useIsForeground } from './useIsForeground';

/** Revokes signed-out tokens on launch, sign-out, foreground and reconnection. */
export function useTokenRevocation(): void {
  const dispatch = useAppDispatch();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const isOffline = useAppSelector(selectIsOffline);
  const canRevoke = useIsForeground() && !isOffline;

  useEffect(() => {
    // A failure leaves the token in the keychain for the next run.
    if (canRevoke) dispatch(revokePendingTokens()).catch(() => undefined);
  }, [canRevoke, dispatch, isSignedIn]);
}
