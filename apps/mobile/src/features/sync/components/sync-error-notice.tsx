import type { SyncErrorCode } from "@rockhead/client-core/storage";
import { Notice } from "@rockhead/ui/notice";
import CloudOff from "lucide-react-native/icons/cloud-off";
import type { ReactElement } from "react";

import { describeSyncError } from "../status-presentation";

/** Having no signal is normal on site, so a connection error is not drawn as a warning. */
export function SyncErrorNotice({ code }: { readonly code: SyncErrorCode }): ReactElement {
  const message = describeSyncError(code);
  return code === "connection" ? (
    <Notice tone="neutral" icon={CloudOff} message={message} />
  ) : (
    <Notice tone="warning" message={message} />
  );
}
