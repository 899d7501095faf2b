import { appleAuth, appleAuthAndroid } from '@invertase/react-native-apple-authentication';
import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { Platform } from 'react-native';

import { createIdentity } from './identity';

jest.mock('@invertase/react-native-apple-authentication', () => ({
  appleAuth: { performRequest: jest.fn(), Error: { CANCELED: '1001' }, Operation: {}, Scope: {} },
  appleAuthAndroid: {
    configure: jest.fn(),
    signIn: jest.fn(),
    Error: { SIGNIN_CANCELLED: 'E_SIGNIN_CANCELLED_ERROR' },
    ResponseType: {},
    Scope: {},
  },
}));
jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signIn: jest.fn(),
    signOut: jest.fn(),
  },
}));

const isIos = Platform.OS === 'ios';
const identity = createIdentity({
  appleServicesId: 'app.octavo.web',
  appleRedirectUri: 'https://api.test/apple',
});
const openAppleDialog = (isIos ? appleAuth.performRequest : appleAuthAndroid.signIn) as jest.Mock;
const configureApple = (isIos ? appleAuth.performRequest : appleAuthAndroid.configure) as jest.Mock;

it('offers only the providers that are configured', () => {
  expect(createIdentity({}).providers).toEqual(isIos ? ['apple'] : []);
});

it("returns Apple's token with the nonce that was sent", async () => {
  openAppleDialog.mockResolvedValue(
    isIos
      ? { identityToken: 'token', authorizationCode: 'code' }
      : { id_token: 'token', code: 'code' }
  );

  const result = await identity.signInWithApple();

  const { nonce } = configureApple.mock.lastCall[0];
  expect(result).toEqual({
    status: 'signedIn',
    credential: { identityToken: 'token', authorizationCode: 'code', nonce },
  });
});

it('reports a closed Apple dialog as canceled', async () => {
  openAppleDialog.mockRejectedValue(
    isIos ? { code: '1001' } : new Error('E_SIGNIN_CANCELLED_ERROR')
  );

  expect(await identity.signInWithApple()).toEqual({ status: 'canceled' });
});

it('reports any other Apple error as failed', async () => {
  openAppleDialog.mockRejectedValue(new Error('network'));

  expect(await identity.signInWithApple()).toEqual({ status: 'failed' });
});

it.each([
  [{ type: 'success', data: { idToken: 'token' } }, 'signedIn'],
  [{ type: 'success', data: { idToken: null } }, 'failed'],
  [{ type: 'cancelled', data: null }, 'canceled'],
])('reports the Google response %j as %s', async (response, expectedStatus) => {
  (GoogleSignin.signIn as jest.Mock).mockResolvedValue(response);

  expect((await identity.signInWithGoogle()).status).toBe(expectedStatus);
});

it('fails without Google Play services', async () => {
  jest.mocked(GoogleSignin.hasPlayServices).mockRejectedValueOnce(new Error('unavailable'));

  expect(await identity.signInWithGoogle()).toEqual({ status: 'failed' });
});
