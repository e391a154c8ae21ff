import { EmptyState } from "@rockhead/ui/empty-state";
import { Screen } from "@rockhead/ui/screen";
import SearchX from "lucide-react-native/icons/search-x";
import type { ReactElement } from "react";

import { navigateBack } from "../services/navigate-back";

/** For an admin route whose subject is not in the organisation or in the pack being edited. */
export function MissingItemScreen({ itemName }: { readonly itemName: string }): ReactElement {
  return (
    <Screen title={itemName} onBack={navigateBack}>
      <EmptyState
        icon={SearchX}
        title="No longer here"
        message={`This ${itemName.toLowerCase()} has been removed, or the link is out of date.`}
        action={{ label: "Go back", onPress: navigateBack }}
      />
    </Screen>
  );
}
