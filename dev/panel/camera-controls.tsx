import type { CameraPermission } from "@rockhead/mobile/src/services/camera";
import { ChoiceField } from "@rockhead/ui/choice-field";
import { Text } from "@rockhead/ui/text";
import { TextField } from "@rockhead/ui/text-field";
import { type ReactElement, useEffect, useState } from "react";

import type { FakeCamera } from "../fakes/fake-camera";

const PERMISSION_OPTIONS = [
  { value: "granted", label: "granted" },
  { value: "denied", label: "denied" },
] as const;

export function CameraControls({ camera }: { readonly camera: FakeCamera }): ReactElement {
  const [permission, setPermission] = useState<CameraPermission | null>(null);
  useEffect(() => void camera.getPermission().then(setPermission), [camera]);

  function selectPermission(nextPermission: CameraPermission): void {
    camera.setPermission(nextPermission);
    setPermission(nextPermission);
  }

  return (
    <>
      <Text variant="heading">Fake camera</Text>
      <ChoiceField
        label="Permission"
        options={PERMISSION_OPTIONS}
        value={permission}
        onChange={selectPermission}
      />
      <TextField
        label="Barcode"
        hint="Press Enter to show it to the open scanner."
        defaultValue="P01-BH1-S3"
        onSubmitEditing={({ nativeEvent }) => camera.showBarcode(nativeEvent.text)}
      />
    </>
  );
}
