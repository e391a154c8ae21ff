import { Notice } from "@rockhead/ui/notice";
import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { useStore } from "zustand";

import { useSessionServices } from "../../../services/session-services";

/** Labels print in the background after a save, so a failure arrives once the form has closed. */
export function PrintFailureNotice(): ReactElement | null {
  const { printQueue } = useSessionServices();
  const message = useStore(printQueue.state, (state) => (state.isPrinting ? null : state.error));
  return message === null ? null : <HideableNotice message={message} />;
}

/** Unmounts during each print attempt, so the next failure shows it again. */
function HideableNotice({ message }: { readonly message: string }): ReactElement | null {
  const { printQueue } = useSessionServices();
  const [isHidden, setIsHidden] = useState(false);
  if (isHidden) return null;
  return (
    <Notice
      tone="critical"
      message={message}
      actions={[
        { label: "Try again", onPress: () => void printQueue.printJobs() },
        { label: "Print queue", onPress: () => router.push("/printer") },
        { label: "Hide", onPress: () => setIsHidden(true) },
      ]}
    />
  );
}
