export interface AppleIdentity {
  /** Returns the token's subject, or null if its signature, issuer, audience, expiry or nonce is wrong. */
  verifyIdentityToken(identityToken: string, nonce: string): Promise<string | null>;
  /** Returns Apple's refresh token, or null if the code is invalid or belongs to another subject. */
  exchangeAuthorizationCode(authorizationCode: string, subject: string): Promise<string | null>;
  revokeRefreshToken(refreshToken: string): Promise<void>;
}
