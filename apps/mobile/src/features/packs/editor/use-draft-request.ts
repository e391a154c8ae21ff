import { useToast } from "@rockhead/ui/toast";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { describeError } from "../../../presentation/error-messages";
import { useServices } from "../../../services/app-context";
import { isDraftStale } from "../pack-draft";
import { usePackEditor } from "./editor-context";

/** Saves or publishes. Every failure gets a toast, since `StaleDraftNotice` can be scrolled away. */
export function useDraftRequest<Result>(
  sendRequest: () => Promise<Result>,
): UseMutationResult<Result, Error, void> {
  const { draftStore } = usePackEditor();
  const { haptics } = useServices();
  const showToast = useToast();
  return useMutation({
    mutationFn: sendRequest,
    onSuccess: () => haptics.signalSuccess(),
    onError(error) {
      haptics.signalFailure();
      showToast(
        isDraftStale(draftStore.getState())
          ? { message: "Not saved. Compare the changes first." }
          : { message: describeError(error), isLong: true },
      );
    },
  });
}
