import { act, waitFor } from "@testing-library/react-native";

import type { AppDevice } from "./app-device";

/** Waits for the scanner's viewfinder, and shows it a label. */
export async function scanBarcode({ camera }: AppDevice, barcode: string) {
  await waitFor(() => expect(camera.isScanning()).toBe(true));
  await act(async () => camera.showBarcode(barcode));
}
