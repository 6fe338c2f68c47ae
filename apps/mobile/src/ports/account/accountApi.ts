import type {
  AppleCredentials,
  CodeConfirmation,
  CodeRequest,
  Credentials,
  Session,
} from '@concert-history/protocol/account';

export interface RequestOptions {
  accessToken?: string;
  signal?: AbortSignal;
}

/** Every method rejects with an `ApiError` if the server refuses the request or cannot be reached. */
export interface AccountApi {
  requestEmailCode(request: CodeRequest): Promise<void>;
  confirmEmailCode(confirmation: CodeConfirmation): Promise<Session>;
  signIn(credentials: Credentials): Promise<Session>;
  createAppleNonce(): Promise<{ nonce: string }>;
  signInWithApple(credentials: AppleCredentials): Promise<Session>;
  refreshSession(refreshToken: string, options: RequestOptions): Promise<{ accessToken: string }>;
  signOut(refreshToken: string): Promise<void>;
  deleteAccount(options: RequestOptions): Promise<void>;
}
