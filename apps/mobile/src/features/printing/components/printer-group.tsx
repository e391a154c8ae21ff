import type { PrinterConnectionState, PrinterPairingState } from "@rockhead/client-core/printing";
import { Badge, type BadgeProps } from "@rockhead/ui/badge";
import { ListGroup } from "@rockhead/ui/list-group";
import { ListRow } from "@rockhead/ui/list-row";
import { usePaneCount } from "@rockhead/ui/pane-count";
import BluetoothOff from "lucide-react-native/icons/bluetooth-off";
import Printer from "lucide-react-native/icons/printer";
import type { ReactElement } from "react";

import { LabelSizeRow } from "../../../components/label-size-row";
import { LabelSizeGroup } from "./label-size-group";

const CONNECTION_BADGES: Record<PrinterConnectionState, BadgeProps> = {
  disconnected: { label: "Paired", tone: "neutral" },
  connecting: { label: "Connecting", tone: "info" },
  connected: { label: "Connected", tone: "success" },
};

export function PrinterGroup({
  pairedPrinter,
  connectionState,
}: PrinterPairingState): ReactElement {
  const isTablet = usePaneCount() > 1;
  return (
    <>
      <ListGroup title="Label printer">
        {pairedPrinter ? (
          <ListRow
            icon={Printer}
            title={pairedPrinter.name}
            subtitle={connectionState === "disconnected" ? "Connects when you print" : undefined}
            trailing={<Badge {...CONNECTION_BADGES[connectionState]} />}
          />
        ) : (
          <ListRow
            icon={BluetoothOff}
            title="No printer paired"
            subtitle="Works with Zebra mobile printers"
          />
        )}
        {!isTablet && <LabelSizeRow />}
      </ListGroup>
      {isTablet && <LabelSizeGroup />}
    </>
  );
}
