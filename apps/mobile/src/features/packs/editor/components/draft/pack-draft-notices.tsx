import { Notice } from "@rockhead/ui/notice";
import CloudOff from "lucide-react-native/icons/cloud-off";
import type { ReactElement } from "react";

import { useIsOnline } from "../../../../../services/use-is-online";
import { StaleDraftNotice } from "./stale-draft-notice";

/** The conditions that prevent saving: no connection, or a stale draft. */
export function PackDraftNotices(): ReactElement {
  const isOnline = useIsOnline();
  return (
    <>
      {!isOnline && (
        <Notice
          tone="neutral"
          icon={CloudOff}
          message="Offline. Your changes are kept on this device. Saving and publishing need a connection."
        />
      )}
      <StaleDraftNotice />
    </>
  );
}
