import { unwrapResponse, type UpdateUserRequest } from "@rockhead/api-client";
import type { UseMutationResult } from "@tanstack/react-query";

import { useRemoteMutation } from "../../queries/use-remote-query";
import { useServices, useSessionManager } from "../../services/app-context";
import { useSession } from "../../services/session-context";

export function useUpdateMember(
  memberId: string,
): UseMutationResult<void, Error, UpdateUserRequest> {
  const { user, sync } = useSession();
  const { haptics } = useServices();
  const sessionManager = useSessionManager();

  return useRemoteMutation(async (api, body: UpdateUserRequest) => {
    await unwrapResponse(api.PATCH("/users/{id}", { params: { path: { id: memberId } }, body }));
    haptics.signalSuccess();
    if (memberId !== user.id) return;
    // The admin's own role, access or projects changed.
    void sync.runSync();
    await sessionManager.verifySession();
  });
}
