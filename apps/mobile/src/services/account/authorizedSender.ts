import { ApiError, hasErrorCode } from '../../domain/sync/apiError';
import type { RequestOptions } from '../../ports/account/accountApi';
import type { SignedInContext } from './accountContext';
import { getRefreshToken } from './sessionStorage';

export type AuthorizedSender = <Result>(
  sendRequest: (options: RequestOptions) => Promise<Result>,
) => Promise<Result>;

/** The sender supplies an access token of `context.ownerId`, and refreshes it once per rejected request. */
export function createAuthorizedSender(context: SignedInContext, signal?: AbortSignal): AuthorizedSender {
  let accessToken: string | undefined;

  return async (sendRequest) => {
    if (accessToken !== undefined) {
      try {
        return await sendRequest({ accessToken, signal });
      } catch (error) {
        if (!hasErrorCode(error, 'unauthorized')) throw error;
        accessToken = undefined;
      }
    }

    const refreshToken = await getRefreshToken(context, context.ownerId);
    if (refreshToken === null) {
      throw new ApiError('unauthorized', `No refresh token for ownerId=${context.ownerId}`);
    }
    ({ accessToken } = await context.accountApi.refreshSession(refreshToken, { signal }));
    return sendRequest({ accessToken, signal });
  };
}
