import type { RowType } from "@rockhead/api-client";
import type { Deletion } from "@rockhead/client-core/storage";
import { useToast } from "@rockhead/ui/toast";
import type { UseMutationResult } from "@tanstack/react-query";

import { useSession } from "../services/session-context";
import { useCommand } from "./use-command";

interface DeleteRequest {
  readonly rowType: RowType;
  readonly rowId: string;
  /** What the user calls the row, as in "BH1" or "Stratum". */
  readonly name: string;
}

/** Soft-deletes a row with its children, and offers Undo. */
export function useDeleteRow(): UseMutationResult<void, Error, DeleteRequest> {
  const { store } = useSession();
  const showToast = useToast();
  const undo = useCommand((deletion: Deletion) => store.undoDeletion(deletion));

  return useCommand(async ({ rowType, rowId, name }: DeleteRequest) => {
    const deletion = await store.deleteRow(rowType, rowId);
    showToast({
      message: `${name} deleted`,
      action: { label: "Undo", onPress: () => undo.mutate(deletion) },
    });
  });
}
