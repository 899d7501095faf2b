import axios from 'axios';
import { v4 as createUuid } from 'uuid';

import type { IdentityProvider, IdentityService, SignInResult } from '../src/native';

/** Signs in a test user with a token that the development server issues and then verifies. */
export function createFakeIdentity(apiUrl: string): IdentityService {
  async function requestCredential<Fields extends { nonce?: string }>(
    provider: IdentityProvider,
    fields: Fields
  ): Promise<SignInResult<Fields & { identityToken: string }>> {
    try {
      const { data } = await axios.post<{ identityToken: string }>(`${apiUrl}/dev/identity-token`, {
        provider,
        nonce: fields.nonce,
      });
      return { status: 'signedIn', credential: { ...fields, identityToken: data.identityToken } };
    } catch {
      return { status: 'failed' };
    }
  }

  return {
    providers: ['apple', 'google'],
    signInWithApple: () =>
      requestCredential('apple', { nonce: createUuid(), authorizationCode: null }),
    signInWithGoogle: () => requestCredential('google', {}),
  };
}
