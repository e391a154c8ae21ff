import { Button } from "@rockhead/ui/button";
import Trash from "lucide-react-native/icons/trash";
import type { ReactElement } from "react";

import { navigateBack } from "../../../../services/navigate-back";

interface RemoveButtonProps {
  readonly label: string;
  readonly onRemove: () => void;
}

/** Removes the item that the current screen edits, and closes the screen. */
export function RemoveButton({ label, onRemove }: RemoveButtonProps): ReactElement {
  function removeAndClose(): void {
    onRemove();
    navigateBack();
  }
  return <Button label={label} icon={Trash} variant="critical" onPress={removeAndClose} />;
}
