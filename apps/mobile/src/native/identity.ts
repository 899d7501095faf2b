import type { Canceled, Failed } from './results';

export type IdentityProvider = 'apple' | 'google';

export interface AppleCredential {
  identityToken: string;
  /** The raw value; the token holds its SHA-256 digest. */
  nonce: string;
  authorizationCode: string | null;
}

export interface GoogleCredential {
  identityToken: string;
}

export type SignInResult<Credential> =
  { status: 'signedIn'; credential: Credential } | Canceled | Failed;

export interface IdentityService {
  /** The providers that this device supports and this build is configured for. */
  providers: readonly IdentityProvider[];
  signInWithApple(): Promise<SignInResult<AppleCredential>>;
  signInWithGoogle(): Promise<SignInResult<GoogleCredential>>;
}
