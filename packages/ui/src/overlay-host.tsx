import { OverlayProvider } from "@gluestack-ui/core/overlay/creator";
import type { PropsWithChildren, ReactElement } from "react";

import { SheetLayer, SheetStackProvider } from "./sheet-stack";
import { ToastProvider } from "./toast";

/** Where sheets and toasts render. Their content can read only the contexts above this component. */
export function OverlayHost({ children }: PropsWithChildren): ReactElement {
  return (
    <ToastProvider>
      <SheetStackProvider>
        <OverlayProvider>
          <SheetLayer>{children}</SheetLayer>
        </OverlayProvider>
      </SheetStackProvider>
    </ToastProvider>
  );
}
