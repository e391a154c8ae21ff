import { Button } from "@rockhead/ui/button";
import { ListGroup } from "@rockhead/ui/list-group";
import { ListRow } from "@rockhead/ui/list-row";
import { Notice } from "@rockhead/ui/notice";
import { Sheet, SheetBody } from "@rockhead/ui/sheet";
import { Spinner } from "@rockhead/ui/spinner";
import { Text } from "@rockhead/ui/text";
import Bluetooth from "lucide-react-native/icons/bluetooth";
import Printer from "lucide-react-native/icons/printer";
import type { ReactElement } from "react";

import { usePairingController } from "../use-pairing-controller";
import { PrinterErrorNotice } from "./printer-error-notice";

export function PairingSheet({ onClose }: { readonly onClose: () => void }): ReactElement {
  return (
    <Sheet title="Choose your printer" onClose={onClose}>
      <DeviceList onPaired={onClose} />
    </Sheet>
  );
}

function DeviceList({ onPaired }: { readonly onPaired: () => void }): ReactElement {
  const controller = usePairingController(onPaired);
  const { devices, isScanning, pairingDeviceId, error } = controller;
  const hasFoundNothing = !isScanning && !error && devices.length === 0;

  return (
    <SheetBody>
      <Text color="muted-foreground" className="px-1">
        Switch it on and keep it close. It may be listed by its serial number.
      </Text>
      <PrinterErrorNotice error={error} />
      {hasFoundNothing && (
        <Notice
          tone="neutral"
          message="No printers found. Check that the printer’s Bluetooth is on."
        />
      )}
      {devices.length > 0 && (
        <ListGroup>
          {devices.map((device) => (
            <ListRow
              key={device.id}
              icon={device.isLikelyPrinter ? Printer : Bluetooth}
              title={device.name}
              subtitle={device.isLikelyPrinter ? "Label printer" : "Other device"}
              trailing={device.id === pairingDeviceId && <Spinner />}
              onPress={() => controller.pairDevice(device)}
            />
          ))}
        </ListGroup>
      )}
      <Button
        label={isScanning ? "Scanning…" : "Scan again"}
        variant="soft"
        isBusy={isScanning}
        isDisabled={pairingDeviceId !== null}
        onPress={controller.restartScan}
      />
    </SheetBody>
  );
}
