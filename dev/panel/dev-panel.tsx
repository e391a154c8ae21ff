import { Card } from "@rockhead/ui/card";
import { Chip } from "@rockhead/ui/chip";
import { ChipGroup } from "@rockhead/ui/chip-group";
import { Pressable } from "@rockhead/ui/pressable";
import { Text } from "@rockhead/ui/text";
import { type ReactElement, useState, useSyncExternalStore } from "react";
import { ScrollView, View } from "react-native";

import type { FakeCamera } from "../fakes/fake-camera";
import type { FakePrinter } from "../fakes/fake-printer";
import { TEST_LOGINS } from "../seed/test-logins";
import { CameraControls } from "./camera-controls";

const PRINTER_FAULTS = [null, "paperOut", "headOpen", "outOfRange", "bluetoothOff"] as const;

interface DevPanelProps {
  readonly printer: FakePrinter;
  /** Omitted on a phone, which uses its real camera. */
  readonly camera?: FakeCamera;
}

/** A tab at the screen's edge that shows the test logins and the fake hardware. */
export function DevPanel({ printer, camera }: DevPanelProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const [activeFault, setActiveFault] = useState<(typeof PRINTER_FAULTS)[number]>(null);
  const labels = useSyncExternalStore(printer.subscribeToLabels, printer.getLabels);

  function selectFault(fault: typeof activeFault): void {
    setActiveFault(fault);
    if (fault) printer.injectFailure(fault);
    else printer.clearFailure();
  }

  return (
    <View className="absolute top-1/4 right-0 flex-row items-start">
      <Pressable
        onPress={() => setIsOpen(!isOpen)}
        className="rounded-l-lg bg-foreground px-1 py-3"
      >
        <Text variant="caption" color="background">
          Dev
        </Text>
      </Pressable>
      {isOpen && (
        <ScrollView className="max-h-96 w-80 border border-border bg-card">
          <Card>
            <Text variant="heading">Test logins</Text>
            {TEST_LOGINS.map(({ email, password }) => (
              <Text key={email} selectable>
                {email} / {password}
              </Text>
            ))}
            {camera && <CameraControls camera={camera} />}
            <Text variant="heading">Fake printer: {labels.length} printed</Text>
            <ChipGroup role="radiogroup" label="Fault">
              {PRINTER_FAULTS.map((fault) => (
                <Chip
                  key={fault}
                  role="radio"
                  label={fault ?? "none"}
                  isSelected={fault === activeFault}
                  onPress={() => selectFault(fault)}
                />
              ))}
            </ChipGroup>
            {labels
              .map((zpl, index) => (
                <Text key={index} variant="secondary" selectable>
                  {zpl}
                </Text>
              ))
              .reverse()}
          </Card>
        </ScrollView>
      )}
    </View>
  );
}
