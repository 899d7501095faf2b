import { api, ApiError } from '../api';
import { i18n } from '../i18n';
import type { IdentityProvider, SignInResult } from '../native';
import { type AppThunk, callApi, startSession } from '../state';

export function requestCode(email: string): AppThunk<Promise<unknown>> {
  return callApi(api.endpoints.requestSignInCode, { email, locale: i18n.language });
}

export function verifyCode(email: string, code: string): AppThunk<Promise<void>> {
  return async dispatch => {
    const session = await dispatch(callApi(api.endpoints.verifySignInCode, { email, code }));
    await dispatch(startSession(session));
  };
}

function getCredential<Credential>(result: SignInResult<Credential>): Credential {
  if (result.status === 'signedIn') return result.credential;
  throw new ApiError(result.status === 'canceled' ? 'canceled' : 'invalid_identity_token');
}

export function signInWithProvider(provider: IdentityProvider): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services: { identity } }) => {
    const request =
      provider === 'apple'
        ? callApi(api.endpoints.signInWithApple, getCredential(await identity.signInWithApple()))
        : callApi(api.endpoints.signInWithGoogle, getCredential(await identity.signInWithGoogle()));
    await dispatch(startSession(await dispatch(request)));
  };
}
