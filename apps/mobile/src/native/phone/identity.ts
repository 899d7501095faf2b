import { appleAuth, appleAuthAndroid } from '@invertase/react-native-apple-authentication';
import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { Platform } from 'react-native';
import { v4 as createUuid } from 'uuid';

import type { AppleCredential, IdentityProvider, IdentityService, SignInResult } from '../identity';
import { classifyDialogError } from './errors';

/** A provider whose settings are missing is not offered. */
export interface IdentitySettings {
  googleWebClientId?: string;
  googleIosClientId?: string;
  /** Sign in with Apple runs in a web view on Android, under a Services ID. */
  appleServicesId?: string;
  appleRedirectUri?: string;
}

type AppleResult = SignInResult<AppleCredential>;

function createAppleResult(
  identityToken: string | null | undefined,
  nonce: string,
  authorizationCode: string | null
): AppleResult {
  if (!identityToken) return { status: 'failed' };
  return { status: 'signedIn', credential: { identityToken, nonce, authorizationCode } };
}

async function signInWithAppleOnIos(nonce: string): Promise<AppleResult> {
  try {
    const response = await appleAuth.performRequest({
      requestedOperation: appleAuth.Operation.LOGIN,
      requestedScopes: [appleAuth.Scope.EMAIL],
      nonce,
    });
    return createAppleResult(response.identityToken, nonce, response.authorizationCode);
  } catch (error) {
    return classifyDialogError(error, appleAuth.Error.CANCELED);
  }
}

async function signInWithAppleOnAndroid(
  nonce: string,
  settings: IdentitySettings
): Promise<AppleResult> {
  const { appleServicesId: clientId, appleRedirectUri: redirectUri } = settings;
  if (!clientId || !redirectUri) return { status: 'failed' };
  try {
    appleAuthAndroid.configure({
      clientId,
      redirectUri,
      nonce,
      responseType: appleAuthAndroid.ResponseType.ALL,
      scope: appleAuthAndroid.Scope.EMAIL,
    });
    const response = await appleAuthAndroid.signIn();
    return createAppleResult(response.id_token, nonce, response.code);
  } catch (error) {
    // The Android module puts its error constant in `message`, not in `code`.
    const isCanceled =
      error instanceof Error && error.message === appleAuthAndroid.Error.SIGNIN_CANCELLED;
    return { status: isCanceled ? 'canceled' : 'failed' };
  }
}

function listProviders(settings: IdentitySettings): IdentityProvider[] {
  const isIos = Platform.OS === 'ios';
  const providers: IdentityProvider[] = [];
  if (isIos || (settings.appleServicesId && settings.appleRedirectUri)) providers.push('apple');
  if (isIos ? settings.googleIosClientId : settings.googleWebClientId) providers.push('google');
  return providers;
}

export function createIdentity(settings: IdentitySettings): IdentityService {
  return {
    providers: listProviders(settings),
    signInWithApple: () =>
      Platform.OS === 'ios'
        ? signInWithAppleOnIos(createUuid())
        : signInWithAppleOnAndroid(createUuid(), settings),
    async signInWithGoogle() {
      try {
        GoogleSignin.configure({
          webClientId: settings.googleWebClientId,
          iosClientId: settings.googleIosClientId,
        });
        await GoogleSignin.hasPlayServices();
        const response = await GoogleSignin.signIn();
        if (response.type === 'cancelled') return { status: 'canceled' };
        // The app keeps its own session; Google's would skip the account chooser next time.
        await GoogleSignin.signOut();
        const identityToken = response.data.idToken;
        return identityToken
          ? { status: 'signedIn', credential: { identityToken } }
          : { status: 'failed' };
      } catch {
        return { status: 'failed' };
      }
    },
  };
}
