import { type ApiClient, hasErrorCode, type Session, unwrapResponse } from "@rockhead/api-client";
import { differenceInMinutes } from "date-fns/differenceInMinutes";

import type { Clock } from "../platform";
import { assertApiResponse } from "../sync";

/** The server accepts an access token for an hour. */
const ACCESS_TOKEN_REUSE_MINUTES = 55;

export interface Tokens {
  readonly refreshToken: string;
  /** Absent after a launch: an access token is never persisted. */
  readonly accessToken?: string;
}

interface TokenSourceOptions {
  readonly anonymousApi: ApiClient;
  readonly clock: Clock;
  readonly tokens: Tokens;
  /** Must persist `session.refreshToken`. The new tokens are not used until it resolves. */
  onRefresh(session: Session): Promise<void>;
  onRevocation(): void;
}

export interface TokenSource {
  getAccessToken(): Promise<string>;
  /** Concurrent calls share one request. None is sent if `refusedToken` is already replaced. */
  refreshAccessToken(refusedToken?: string): Promise<string>;
}

export function createTokenSource(options: TokenSourceOptions): TokenSource {
  const { anonymousApi, clock } = options;
  let { accessToken, refreshToken } = options.tokens;
  let issuedAt = clock.getCurrentTime();
  let activeRefresh: Promise<string> | null = null;

  async function requestTokens(): Promise<string> {
    try {
      const session = await unwrapResponse(
        anonymousApi.POST("/auth/refresh", { body: { refreshToken } }),
      );
      assertApiResponse(typeof session?.refreshToken === "string", "POST /auth/refresh");
      await options.onRefresh(session);
      ({ accessToken, refreshToken } = session);
      issuedAt = clock.getCurrentTime();
      return session.accessToken;
    } catch (error) {
      if (hasErrorCode(error, "unauthenticated")) options.onRevocation();
      throw error;
    } finally {
      activeRefresh = null;
    }
  }

  async function refreshAccessToken(refusedToken = accessToken): Promise<string> {
    if (accessToken && accessToken !== refusedToken) return accessToken;
    activeRefresh ??= requestTokens();
    return activeRefresh;
  }

  return {
    refreshAccessToken,
    async getAccessToken() {
      const ageMinutes = differenceInMinutes(clock.getCurrentTime(), issuedAt);
      return accessToken && ageMinutes < ACCESS_TOKEN_REUSE_MINUTES
        ? accessToken
        : refreshAccessToken();
    },
  };
}
