import { Notice } from "@rockhead/ui/notice";
import CloudOff from "lucide-react-native/icons/cloud-off";
import type { ReactElement } from "react";

import { useIsOnline } from "../services/use-is-online";

export function ConnectionRequiredNotice(): ReactElement | null {
  if (useIsOnline()) return null;
  return (
    <Notice tone="neutral" icon={CloudOff} message="Offline. Admin work needs a connection." />
  );
}
