import { Notice } from "@rockhead/ui/notice";
import { router } from "expo-router";
import { type ReactElement, useState } from "react";

import { MergeSheet, type MergeSubject } from "./merge-sheet";

export function DuplicateNotice({ scope, duplicate }: MergeSubject): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Notice
        tone="critical"
        message={`Another location is also called ${duplicate.locId}. If it’s a different hole, type a new ID above. If it’s the same hole, merge them.`}
        actions={[
          { label: "Merge them", onPress: () => setIsSheetOpen(true) },
          { label: "See the other one", onPress: () => router.push(`/locations/${duplicate.id}`) },
        ]}
      />
      {isSheetOpen && (
        <MergeSheet scope={scope} duplicate={duplicate} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
