import { ActionBar } from "@rockhead/ui/action-bar";
import { Button } from "@rockhead/ui/button";
import { Columns } from "@rockhead/ui/columns";
import { MenuButton } from "@rockhead/ui/menu-button";
import { Notice } from "@rockhead/ui/notice";
import { Screen } from "@rockhead/ui/screen";
import { ScrollBody } from "@rockhead/ui/scroll-body";
import BluetoothSearching from "lucide-react-native/icons/bluetooth-searching";
import Printer from "lucide-react-native/icons/printer";
import Unlink from "lucide-react-native/icons/unlink";
import { type ReactElement, useState } from "react";

import { navigateBack } from "../../services/navigate-back";
import { PairingSheet } from "./components/pairing-sheet";
import { PrintedGroup } from "./components/printed-group";
import { PrinterErrorNotice } from "./components/printer-error-notice";
import { PrinterGroup } from "./components/printer-group";
import { QueueGroup } from "./components/queue-group";
import { type PrinterController, usePrinterController } from "./use-printer-controller";

interface ControllerProps {
  readonly controller: PrinterController;
}

export function PrinterScreen(): ReactElement {
  const controller = usePrinterController();
  const [isPairing, setIsPairing] = useState(false);
  const { pairedPrinter, connectionState } = controller;
  const menuItems = [
    { label: "Change printer", icon: BluetoothSearching, onPress: () => setIsPairing(true) },
    { label: "Forget printer", icon: Unlink, onPress: controller.forgetPrinter },
  ];

  return (
    <Screen
      title="Printer"
      onBack={navigateBack}
      headerActions={pairedPrinter && <MenuButton title={pairedPrinter.name} items={menuItems} />}
    >
      <ScrollBody>
        <FailureNotice controller={controller} />
        <Columns
          start={<PrinterGroup pairedPrinter={pairedPrinter} connectionState={connectionState} />}
          end={
            <>
              <QueueGroup jobCount={controller.queue.jobCount} />
              <PrintedGroup />
            </>
          }
        />
      </ScrollBody>
      <ActionBar>
        {pairedPrinter ? (
          <PrintButtons controller={controller} />
        ) : (
          <Button
            label="Scan for printers"
            icon={BluetoothSearching}
            onPress={() => setIsPairing(true)}
            className="flex-1"
          />
        )}
      </ActionBar>
      {isPairing && <PairingSheet onClose={() => setIsPairing(false)} />}
    </Screen>
  );
}

function FailureNotice({
  controller: { queue, testLabelError },
}: ControllerProps): ReactElement | null {
  if (testLabelError) return <PrinterErrorNotice error={testLabelError} />;
  return queue.error && !queue.isPrinting ? <Notice tone="critical" message={queue.error} /> : null;
}

function PrintButtons({ controller }: ControllerProps): ReactElement {
  const { jobCount, isPrinting, error } = controller.queue;
  const idleLabel = error ? "Try again" : "Print all";
  return (
    <>
      <Button
        label="Print test label"
        variant="soft"
        isBusy={controller.isPrintingTestLabel}
        onPress={controller.printTestLabel}
        className="flex-1 px-2"
      />
      {jobCount > 0 && (
        <Button
          label={isPrinting ? "Printing…" : idleLabel}
          icon={Printer}
          isBusy={isPrinting}
          onPress={controller.retryQueue}
          className="flex-1 px-2"
        />
      )}
    </>
  );
}
