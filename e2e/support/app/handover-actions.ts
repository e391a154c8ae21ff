import { act, screen, waitFor } from "@testing-library/react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import type { AppDevice } from "./app-device";
import { enterText, pressButton } from "./user-actions";

export async function signField(label: string, signerName: string) {
  await pressButton(`${label}: Tap to sign`);
  await enterText("Name of the person signing", signerName);
  await screen.findByLabelText("Signature box");
  const stroke = [
    { x: 20, y: 20 },
    { x: 90, y: 60 },
    { x: 200, y: 30 },
  ];
  await act(async () => fireGestureHandler(getByGestureTestId("signature-pad"), stroke));
  await pressButton("Done");
  await screen.findByLabelText(`Clear ${label}`);
}

/** Waits until the share sheet's latest file has a name that matches `namePattern`. */
export async function waitForSharedFile({ fileExchange }: AppDevice, namePattern: RegExp) {
  await waitFor(() => expect(fileExchange.sharedFiles.at(-1)?.name).toMatch(namePattern));
  const file = fileExchange.sharedFiles.at(-1)!;
  return { ...file, bytes: new Uint8Array(file.bytes) };
}
