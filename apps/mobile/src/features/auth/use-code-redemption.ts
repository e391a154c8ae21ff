import type { ApiClient, Session } from "@rockhead/api-client";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { useSessionManager } from "../../services/app-context";

type SessionRequest = (api: ApiClient) => Promise<Session>;

export type CodeRedemption = UseMutationResult<void, Error, SessionRequest>;

/** Sends a request that exchanges a one-time code for a session, then signs in with it. */
export function useCodeRedemption(): CodeRedemption {
  const sessionManager = useSessionManager();
  return useMutation({
    mutationFn: async (requestSession: SessionRequest) =>
      sessionManager.startSession(await requestSession(sessionManager.anonymousApi)),
  });
}
