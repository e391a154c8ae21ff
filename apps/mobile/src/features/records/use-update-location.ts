import type { Location } from "@rockhead/api-client";
import type { UseMutationResult } from "@tanstack/react-query";

import { useCommand } from "../../queries/use-command";
import { useServices } from "../../services/app-context";
import { useSession } from "../../services/session-context";

export function useUpdateLocation(
  location: Location,
): UseMutationResult<void, Error, Partial<Location>> {
  const { store } = useSession();
  const { haptics } = useServices();
  return useCommand(async (changes: Partial<Location>) => {
    const after = { ...location, ...changes };
    await store.saveChanges([{ rowType: "location", before: location, after }]);
    haptics.signalSuccess();
  });
}
