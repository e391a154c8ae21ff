import type { PrinterConnectionState } from "@rockhead/client-core/printing";
import { Badge, type BadgeProps } from "@rockhead/ui/badge";
import { ListGroup } from "@rockhead/ui/list-group";
import { ListRow } from "@rockhead/ui/list-row";
import BluetoothOff from "lucide-react-native/icons/bluetooth-off";
import BluetoothSearching from "lucide-react-native/icons/bluetooth-searching";
import Printer from "lucide-react-native/icons/printer";
import Unlink from "lucide-react-native/icons/unlink";
import type { ReactElement } from "react";

import { LabelSizeRow } from "../../../components/label-size-row";
import type { PrinterController } from "../use-printer-controller";

const CONNECTION_BADGES: Record<PrinterConnectionState, BadgeProps> = {
  disconnected: { label: "Paired", tone: "neutral" },
  connecting: { label: "Connecting", tone: "info" },
  connected: { label: "Connected", tone: "success" },
};

interface PrinterGroupProps {
  readonly controller: PrinterController;
  readonly onChangePrinter: () => void;
}

export function PrinterGroup({ controller, onChangePrinter }: PrinterGroupProps): ReactElement {
  const { pairedPrinter, connectionState } = controller;
  return (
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
          subtitle="Labels wait until you pair a Zebra"
        />
      )}
      <LabelSizeRow />
      {pairedPrinter && (
        <ListRow icon={BluetoothSearching} title="Change printer" onPress={onChangePrinter} />
      )}
      {pairedPrinter && (
        <ListRow
          icon={Unlink}
          title="Forget printer"
          hasChevron={false}
          onPress={controller.forgetPrinter}
        />
      )}
    </ListGroup>
  );
}
