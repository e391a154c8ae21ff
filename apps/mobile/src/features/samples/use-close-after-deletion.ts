import { useFocusEffect } from "expo-router";
import { useCallback, useRef } from "react";

import { navigateBack } from "../../services/navigate-back";
import { useSession } from "../../services/session-context";

/** Closes the screen if `recordId` was deleted while another screen, such as its form, covered it. */
export function useCloseAfterDeletion(recordId: string): void {
  const { store } = useSession();
  const wasCovered = useRef(false);

  useFocusEffect(
    useCallback(() => {
      let isFocused = true;
      if (wasCovered.current) {
        store.records.findRecord(recordId).then(
          (record) => isFocused && record?.deleted && navigateBack(),
          // The screen's own query reports a failed read.
          () => undefined,
        );
      }
      return () => {
        isFocused = false;
        wasCovered.current = true;
      };
    }, [store, recordId]),
  );
}
