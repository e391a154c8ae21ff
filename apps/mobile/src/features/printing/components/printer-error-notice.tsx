import { describePrinterError, getPrinterErrorCode } from "@rockhead/client-core/printing";
import { Notice } from "@rockhead/ui/notice";
import type { ReactElement } from "react";

import { useServices } from "../../../services/app-context";

export function PrinterErrorNotice({ error }: { readonly error: unknown }): ReactElement | null {
  const { openSystemSettings } = useServices();
  if (!error) return null;

  const code = getPrinterErrorCode(error);
  const needsSettings = code === "permissionDenied" || code === "locationRequired";
  return (
    <Notice
      tone="critical"
      message={describePrinterError(error)}
      actions={needsSettings ? [{ label: "Open settings", onPress: openSystemSettings }] : []}
    />
  );
}
