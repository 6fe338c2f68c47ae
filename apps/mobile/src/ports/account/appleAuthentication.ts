export type AppleAuthorization =
  { status: 'authorized'; identityToken: string; authorizationCode: string } | { status: 'cancelled' };

export interface AppleAuthentication {
  /** Sends no network request. */
  isAvailable(): Promise<boolean>;
  /** Opens Apple's sign-in sheet. The identity token carries `nonce` unchanged. */
  requestAuthorization(nonce: string): Promise<AppleAuthorization>;
}
