import type { Session, SessionStore } from '../../application/SessionStore';
import { ApiError } from './ApiError';
import type { NilayamApi, TokenPair } from './generated';

function isUnauthenticatedError(error: unknown): boolean {
  return error instanceof ApiError && error.code === 'unauthenticated';
}

/** Supplies requests with the session token, and refreshes it once for any number of 401s. */
export class SessionAuthorizer {
  private pendingRefresh: Promise<void> | null = null;

  constructor(
    private readonly anonymousApi: NilayamApi,
    private readonly sessionStore: SessionStore,
  ) {}

  async sendWithSessionToken<Response>(
    sendRequest: (sessionToken?: string) => Promise<Response>,
  ): Promise<Response> {
    const session = this.sessionStore.getSession();
    try {
      return await sendRequest(session?.sessionToken);
    } catch (error) {
      if (!session || !isUnauthenticatedError(error)) {
        throw error;
      }

      if (this.isCurrent(session)) {
        this.pendingRefresh ??= this.refreshSession(session).finally(() => {
          this.pendingRefresh = null;
        });
        await this.pendingRefresh;
      }

      const refreshedSession = this.sessionStore.getSession();
      if (refreshedSession?.userId !== session.userId) {
        throw error;
      }
      return sendRequest(refreshedSession.sessionToken);
    }
  }

  private isCurrent(session: Session): boolean {
    return this.sessionStore.getSession()?.sessionToken === session.sessionToken;
  }

  /** Ends the session only when the server refuses the token, not when it is unreachable. */
  private async refreshSession(expiredSession: Session): Promise<void> {
    const tokens = await this.requestTokens();
    if (this.isCurrent(expiredSession)) {
      await (tokens ? this.sessionStore.replaceTokens(tokens) : this.sessionStore.endSession());
    }
  }

  private async requestTokens(): Promise<TokenPair | null> {
    const refreshToken = await this.sessionStore.getRefreshToken();
    if (!refreshToken) {
      return null;
    }

    try {
      return (await this.anonymousApi.refreshSession({ body: { refreshToken } })).data;
    } catch (error) {
      if (isUnauthenticatedError(error)) {
        return null;
      }
      throw error;
    }
  }
}
